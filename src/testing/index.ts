export * from './factories';
export * from './fakeServer';
export * from './renderWithStore';
export * from './testAdapters';
export * from './testStore';
