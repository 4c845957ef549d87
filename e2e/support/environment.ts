import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

/** The API listens on E2E_PORT and the preview build on the next port. */
export const API_PORT = Number(process.env.E2E_PORT ?? 4100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

// Set once by the runner. The test server and the workers inherit its environment.
process.env.SECRET_KEY ??= randomUUID();

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  // The headless shell comes first because it needs less than half the CPU time per page.
  const candidates = [
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
  ].flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH.');
  return executablePath;
}
