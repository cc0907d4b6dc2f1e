/** Builds and starts server/dev, for `npm run dev`, jest and Playwright. */
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const SERVER_DIRECTORY = path.resolve('server');
const READY_TIMEOUT_MS = 120_000;
const READY_POLL_INTERVAL_MS = 100;

/** Returns the binary's path. `go run` is avoided because it does not forward SIGTERM. */
export function buildDevServer(): string {
  const binaryPath = path.join(SERVER_DIRECTORY, 'bin', 'dev');
  execFileSync('go', ['-C', SERVER_DIRECTORY, 'build', '-o', binaryPath, './dev'], {
    stdio: 'inherit',
  });
  return binaryPath;
}

const isRunning = (child: ChildProcess) => child.exitCode === null && child.signalCode === null;

/** Rejects when `server` exits first, or after two minutes. */
export async function waitUntilReady(apiBaseUrl: string, server: ChildProcess): Promise<void> {
  const deadline = Date.now() + READY_TIMEOUT_MS;
  while (isRunning(server) && Date.now() < deadline) {
    const response = await fetch(`${apiBaseUrl}/readyz`).catch(() => null);
    if (response?.ok) return;
    await delay(READY_POLL_INTERVAL_MS);
  }
  throw new Error(`server/dev did not become ready at ${apiBaseUrl}`);
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts a server with its own port, database and media directory, which `stop` removes. */
export async function startTemporaryServer() {
  const binaryPath = buildDevServer();
  const baseDatabaseUrl = process.env.DATABASE_URL ?? 'postgres:///guixa_dev';
  const getDatabaseUrl = (name: string) =>
    baseDatabaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const databaseName = `guixa_test_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'guixa-media-'));
  const httpAddress = `127.0.0.1:${await findFreePort()}`;
  const apiBaseUrl = `http://${httpAddress}`;

  const server = spawn(binaryPath, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      HTTP_ADDR: httpAddress,
      MEDIA_DIRECTORY: mediaDirectory,
      PUBLIC_BASE_URL: apiBaseUrl,
      // The server's in-process Redis keeps concurrent runs from taking each other's jobs.
      REDIS_URL: undefined,
    },
  });
  let output = '';
  for (const stream of [server.stdout, server.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }

  async function stop(): Promise<void> {
    if (server.kill('SIGKILL')) await once(server, 'exit');
    rmSync(mediaDirectory, { recursive: true, force: true });
    const maintenanceOption = `--maintenance-db=${getDatabaseUrl('postgres')}`;
    execFileSync('dropdb', ['--if-exists', '--force', maintenanceOption, databaseName]);
  }

  try {
    await waitUntilReady(apiBaseUrl, server);
  } catch (error) {
    console.error(output);
    await stop();
    throw error;
  }
  return { apiBaseUrl, stop };
}
