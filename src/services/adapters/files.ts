export type Files = Record<string, never>;

export const deviceFiles: Files = {};
