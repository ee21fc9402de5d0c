export const API_PORT = Number(process.env.E2E_API_PORT ?? 8700);
export const API_URL = `http://localhost:${API_PORT}`;
export const EXPORT_PORT = API_PORT + 50;
/** A running Metro, or else the web export of the dev entry that Playwright builds and serves. */
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${EXPORT_PORT}`;
