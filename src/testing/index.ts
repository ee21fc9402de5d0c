export * from './factories';
export * from './fakeServer';
export * from './mockFiles';
export * from './renderWithStore';
export * from './testAdapters';
export * from './testStore';
