// Starts the browser preview, and the phone server, which keeps the terminal for its QR code.
import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const PREVIEW_PORT = '8090';
const expoCliPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));

// Offline mode needs no Expo account and makes no request to Expo's servers.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
const startExpo = (expoArguments, stdio) =>
  spawn(process.execPath, [expoCliPath, 'start', ...expoArguments], { stdio, env });

const preview = startExpo(
  ['dev', '--web', '--port', PREVIEW_PORT],
  ['ignore', 'ignore', 'inherit'],
);
const phoneServer = startExpo(process.argv.slice(2), 'inherit');
console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);

phoneServer.on('exit', (exitCode) => {
  preview.kill();
  process.exitCode = exitCode ?? 0;
});
process.on('SIGTERM', () => phoneServer.kill());
