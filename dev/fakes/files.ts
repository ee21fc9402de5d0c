import type { Files } from '@/services/adapters/files';

export const fakeFiles: Files = {};
