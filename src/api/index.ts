export { api } from './api';
export * from './errors';
export * from './generated/api';
