import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { client } from '@/api/generated/client.gen';
import { config } from '@/config';

interface StubServer {
  requests: { method?: string; url?: string; headers: IncomingMessage['headers']; body: string }[];
  respond(response: ServerResponse, request: IncomingMessage): void;
}

/** Points the app at a scripted server for each test of the file, to provoke faults. */
export function installStubServer(): StubServer {
  const stub: StubServer = { requests: [], respond: (response) => response.end() };
  const server = createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader(
      'Access-Control-Allow-Headers',
      request.headers['access-control-request-headers'] ?? '',
    );
    const { method, url, headers } = request;
    if (method === 'OPTIONS') return void response.end();
    stub.requests.push({ method, url, headers, body: await text(request) });
    stub.respond(response, request);
  });

  beforeEach(async () => {
    stub.requests = [];
    await once(server.listen(0, '127.0.0.1'), 'listening');
    config.apiBaseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    client.setConfig({ baseURL: config.apiBaseUrl });
  });
  afterEach(() => server.close().closeAllConnections());
  return stub;
}

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
