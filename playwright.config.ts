import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PORT = 8091;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Africa/Johannesburg',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npx expo export --platform web && npx expo serve --port ${PORT}`,
    cwd: 'dev',
    port: PORT,
    timeout: 600_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
