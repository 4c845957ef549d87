// Starts the dev server, waits until it answers, and then starts Expo in the foreground.
import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import './copyCanvasKit';

const API_PORT = process.env.PORT ?? '8080';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const API_URL = `http://${process.env.HOST ?? '127.0.0.1'}:${API_PORT}`;
const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const SERVER_BINARY = path.join(SERVER_DIRECTORY, '.dev-data/dev-server');
const PREREQUISITES = [
  { command: 'go', versionFlag: 'version', product: 'Go 1.26 or later' },
  { command: 'ffmpeg', versionFlag: '-version', product: 'ffmpeg' },
  { command: 'ffprobe', versionFlag: '-version', product: 'ffmpeg' },
];

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function isServerHealthy(): Promise<boolean> {
  return fetch(`${API_URL}/healthz`).then(
    (response) => response.ok,
    () => false,
  );
}

async function startDev(): Promise<void> {
  for (const { command, versionFlag, product } of PREREQUISITES) {
    if (spawnSync(command, [versionFlag]).error)
      exitWithError(`${command} is not on PATH; install ${product}.`);
  }
  if (await isServerHealthy())
    exitWithError(`Port ${API_PORT} is in use; stop that server or set PORT.`);

  // `go run` would not pass a signal on to the server, so the binary is built and run directly.
  console.log('Building the dev server...');
  const build = spawnSync('go', ['build', '-o', SERVER_BINARY, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (build.status !== 0) process.exit(1);

  const server = spawn(SERVER_BINARY, {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  server.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => server.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));
  while (!(await isServerHealthy())) await sleep(200);

  console.log(
    `\nAPI:         ${API_URL}\nPreview:     http://localhost:${EXPO_PORT}\nTest logins: dev/README.md\n`,
  );
  const expoArguments = [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--dev-client',
    '--port',
    EXPO_PORT,
  ];
  const expo = spawn(process.execPath, expoArguments, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: API_PORT },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => expo.kill());
}

void startDev();
