import { resolve } from 'node:path';

/** A run uses E2E_PORT and the next port, so runs with different values can be concurrent. */
export const SERVER_PORT = Number(process.env.E2E_PORT ?? 4100);
export const PREVIEW_PORT = SERVER_PORT + 1;

export const API_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Playwright empties this directory at the start of each run. */
export const OUTPUT_DIRECTORY = resolve(import.meta.dirname, `../../artifacts/e2e-${SERVER_PORT}`);
export const SERVER_LOG_PATH = resolve(OUTPUT_DIRECTORY, 'server.log');
