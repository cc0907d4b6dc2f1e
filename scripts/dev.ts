/** Runs server/dev and the app's browser preview until Ctrl-C. */
import { spawn, type ChildProcess } from 'node:child_process';

import logins from '../server/dev/logins.json';
import { buildDevServer, waitUntilReady } from './devServer';

const httpAddress = process.env.HTTP_ADDR ?? '127.0.0.1:8080';
const localApiUrl = `http://${httpAddress.replace(/^(0\.0\.0\.0)?:/, '127.0.0.1:')}`;
const apiBaseUrl = process.env.API_BASE_URL ?? localApiUrl;
const metroPort = process.env.RCT_METRO_PORT ?? '8081';

const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill('SIGTERM'));
}

function startChild(command: string, args: string[], cwd?: string): ChildProcess {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, HTTP_ADDR: httpAddress, API_BASE_URL: apiBaseUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
  children.push(child);
  return child;
}

async function runDevelopment(): Promise<void> {
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  console.log('Building the server. The first build takes about a minute.');
  const server = startChild(buildDevServer(), [], 'server');
  try {
    await waitUntilReady(localApiUrl, server);
  } catch (error) {
    // The server has printed the cause, and what to do when PostgreSQL is unreachable.
    console.error(String(error));
    process.exitCode = 1;
    return stopChildren();
  }

  startChild(process.execPath, [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--dev-client',
    '--port',
    metroPort,
  ]);
  console.log(`
Preview   http://localhost:${metroPort} (the first load takes about a minute)
API       ${apiBaseUrl}
Logins    ${logins.sender} (with history), ${logins.new}, ${logins.staff}
Password  ${logins.password}
One-time codes are printed here. Press Ctrl-C to stop.
`);
}

void runDevelopment();
