export const APP_PORT = Number(process.env.APP_PORT ?? 8091);
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
/** Nothing listens here but the crash-report test, so every other test runs with the collector down. */
export const COLLECTOR_PORT = APP_PORT + 1;
export const BUILD = 'test';
