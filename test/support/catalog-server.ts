import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { generateImage, hashBytes } from './images';
import { createTestPlatform } from './test-platform';
import { createTestServices } from './test-services';

type RequestHandler = (request: IncomingMessage, response: ServerResponse) => void;

export const CATALOG_PATH = '/catalog.json';

export function buildRecord(id: string, overrides = {}) {
  return {
    id,
    imageUrl: `m/${id}.png`,
    tags: { en: ['monday', 'cat'], zhHant: ['星期一', '貓'], ja: ['月曜日', '猫'] },
    addedAt: '2024-05-01T00:00:00Z',
    ...overrides,
  };
}

const openServers = new Set<Server>();

afterEach(async () => {
  for (const server of openServers) {
    server.closeAllConnections();
    await new Promise(resolve => server.close(resolve));
  }
  openServers.clear();
});

/** A static host on loopback, with an ETag and an image for each record. It stops after the test. */
export async function startCatalogServer(records: ReturnType<typeof buildRecord>[]) {
  const files = new Map<string, Buffer>();
  const nextHandlers = new Map<string, RequestHandler>();
  const requests: { path: string; headers: IncomingMessage['headers'] }[] = [];
  const state = { isOffline: false };

  function serveFile(request: IncomingMessage, response: ServerResponse) {
    const body = files.get(request.url ?? '');
    const etag = body && `"${hashBytes(body)}"`;
    if (!etag) response.writeHead(404).end();
    else if (request.headers['if-none-match'] === etag) response.writeHead(304).end();
    else response.writeHead(200, { ETag: etag, 'Set-Cookie': 'visitor=1' }).end(body);
  }

  async function publishRecords(nextRecords: typeof records) {
    files.set(CATALOG_PATH, Buffer.from(JSON.stringify(nextRecords)));
    for (const { id } of nextRecords) {
      files.set(`/m/${id}.png`, files.get(`/m/${id}.png`) ?? (await generateImage()));
    }
  }

  const server = createServer((request, response) => {
    const path = request.url ?? '';
    const handleRequest = nextHandlers.get(path) ?? serveFile;
    nextHandlers.delete(path);
    requests.push({ path, headers: request.headers });
    if (state.isOffline) request.socket.destroy();
    else handleRequest(request, response);
  });
  openServers.add(server);
  await publishRecords(records);
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));

  return {
    catalogUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}${CATALOG_PATH}`,
    files,
    requests,
    state,
    publishRecords,
    handleNextRequest: (path: string, handler: RequestHandler) => nextHandlers.set(path, handler),
    /** Resolves when the next request for `path` arrives, with the function that answers it. */
    holdNextRequest: (path: string) =>
      new Promise<() => void>(resolve =>
        nextHandlers.set(path, (request, response) => resolve(() => serveFile(request, response))),
      ),
  };
}

export async function createCatalogServices(records = [buildRecord('c_1')]) {
  const server = await startCatalogServer(records);
  const services = await createTestServices(createTestPlatform({ catalogUrl: server.catalogUrl }));
  return { server, services };
}
