import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, mkdtempSync, rmSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.jpg': 'image/jpeg',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
};

function exportPreview(apiBaseUrl: string, outputDirectory: string): void {
  execFileSync('npx', ['expo', 'export', '-p', 'web', '--output-dir', outputDirectory, 'dev'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      API_BASE_URL: apiBaseUrl,
      CONSULTANT_PHONE: '+842835550100',
      CONSULTANT_EMAIL: 'tuvan@example.com',
    },
  });
}

/** Exports the dev entry for the web, and serves it on a free port until `stop`. */
export async function startPreview(apiBaseUrl: string) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'guixa-preview-'));
  exportPreview(apiBaseUrl, outputDirectory);

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const requestedPath = path.join(outputDirectory, path.normalize(decodeURIComponent(pathname)));
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    // Any other path is one of the app's routes.
    const filePath = isFile ? requestedPath : path.join(outputDirectory, 'index.html');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    createReadStream(filePath).pipe(response.setHeader('Content-Type', contentType));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    previewUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close().closeAllConnections();
      rmSync(outputDirectory, { recursive: true, force: true });
    },
  };
}
