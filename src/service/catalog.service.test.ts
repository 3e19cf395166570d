import { AppError } from '@/src/libs/app-error';
import { MAX_CATALOG_BYTE_COUNT } from '@/src/libs/limits';
import {
  buildRecord,
  CATALOG_PATH,
  createCatalogServices,
  startCatalogServer,
} from '@/test/support/catalog-server';
import { restartServices } from '@/test/support/test-services';

const CACHED_ITEMS = [{ id: 'c_1' }];

async function createCachedServices() {
  const { server, services } = await createCatalogServices();
  await services.catalogService.refreshCatalog();
  return { server, services };
}

function padCatalog(byteCount) {
  const body = Buffer.alloc(byteCount, ' ');
  body.write(JSON.stringify([buildRecord('c_2')]));
  return body;
}

afterEach(() => jest.useRealTimers());

it('makes no request at launch or when it reads the cache', async () => {
  const { server, services } = await createCatalogServices();

  services.startBackgroundJobs();
  services.events.emit('foregrounded');
  await services.jobs.waitUntilIdle();

  expect(await services.catalogService.getCachedItems()).toBeNull();
  expect(server.requests).toEqual([]);
});

it('keeps the catalog across a restart', async () => {
  const { services } = await createCachedServices();

  const { catalogService } = await restartServices(services);

  expect(await catalogService.getCachedItems()).toMatchObject(CACHED_ITEMS);
});

it('sends the stored ETag after a restart, and keeps the cache on 304', async () => {
  const { server, services } = await createCachedServices();
  const { catalogService } = await restartServices(services);
  server.handleNextRequest(CATALOG_PATH, (_request, response) => response.writeHead(304).end());

  const snapshot = await catalogService.refreshCatalog();

  expect(server.requests[1].headers['if-none-match']).toMatch(/^"[0-9a-f]{64}"$/);
  expect(snapshot).toMatchObject({ items: CACHED_ITEMS, errorCode: null });
});

it('replaces the cache when the catalog changes', async () => {
  const { server, services } = await createCachedServices();
  await server.publishRecords([buildRecord('c_2')]);

  await services.catalogService.refreshCatalog();

  const { catalogService } = await restartServices(services);
  expect(await catalogService.getCachedItems()).toMatchObject([{ id: 'c_2' }]);
});

it('sends no cookie and no header of its own except If-None-Match', async () => {
  const { server, services } = await createCachedServices();

  await services.catalogService.refreshCatalog();

  expect(Object.keys(server.requests[1].headers).sort()).toEqual([
    'accept',
    'accept-encoding',
    'connection',
    'host',
    'if-none-match',
    'user-agent',
  ]);
});

it('accepts a UTF-8 byte order mark', async () => {
  const { server, services } = await createCatalogServices();
  server.files.set(CATALOG_PATH, Buffer.from(`\uFEFF${JSON.stringify([buildRecord('c_1')])}`));

  const { items } = await services.catalogService.refreshCatalog();

  expect(items).toMatchObject([{ tags: { ja: ['月曜日', '猫'] } }]);
});

it('accepts a catalog of exactly the maximum size', async () => {
  const { server, services } = await createCatalogServices();
  server.files.set(CATALOG_PATH, padCatalog(MAX_CATALOG_BYTE_COUNT));

  expect(await services.catalogService.refreshCatalog()).toMatchObject({ items: [{ id: 'c_2' }] });
});

it.each([
  ['status 500', 'catalogUnreachable', response => response.writeHead(500).end()],
  ['status 404', 'catalogUnreachable', response => response.writeHead(404).end('[]')],
  ['a dropped connection', 'catalogUnreachable', response => response.destroy()],
  ['an HTML page', 'catalogInvalid', response => response.end('<html>Sign in</html>')],
  ['an empty body', 'catalogInvalid', response => response.end()],
  ['UTF-16', 'catalogInvalid', response => response.end(Buffer.from('\uFEFF[]', 'utf16le'))],
  [
    'one byte too many',
    'catalogTooLarge',
    response => response.end(padCatalog(MAX_CATALOG_BYTE_COUNT + 1)),
  ],
  [
    'an oversized body that never ends',
    'catalogTooLarge',
    response => response.write(padCatalog(MAX_CATALOG_BYTE_COUNT + 1)),
  ],
])('keeps the stored cache after %s, and reports %s', async (_name, errorCode, respond) => {
  const { server, services } = await createCachedServices();
  server.handleNextRequest(CATALOG_PATH, (_request, response) => respond(response));

  const snapshot = await services.catalogService.refreshCatalog();

  const { catalogService } = await restartServices(services);
  expect(snapshot).toMatchObject({ items: CACHED_ITEMS, errorCode });
  expect(await catalogService.getCachedItems()).toMatchObject(CACHED_ITEMS);
});

it('has no items when the host is unreachable and nothing is cached', async () => {
  const { server, services } = await createCatalogServices();
  server.state.isOffline = true;

  expect(await services.catalogService.refreshCatalog()).toEqual({
    items: null,
    errorCode: 'catalogUnreachable',
  });
});

it('reports a 304 to a request without an ETag as a failure', async () => {
  const { server, services } = await createCatalogServices();
  server.handleNextRequest(CATALOG_PATH, (_request, response) => response.writeHead(304).end());

  expect((await services.catalogService.refreshCatalog()).errorCode).toBe('catalogUnreachable');
});

it.each([
  [14_999, null],
  [15_000, 'catalogUnreachable'],
])('gives a response after %d ms the error code %s', async (delayMilliseconds, errorCode) => {
  const { server, services } = await createCachedServices();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const heldRequest = server.holdNextRequest(CATALOG_PATH);
  const refresh = services.catalogService.refreshCatalog();
  const sendResponse = await heldRequest;

  jest.advanceTimersByTime(delayMilliseconds);
  sendResponse();

  expect(await refresh).toMatchObject({ items: CACHED_ITEMS, errorCode });
});

it('logs the reason for a skipped record', async () => {
  const { services } = await createCatalogServices([
    buildRecord('c_1'),
    buildRecord('c_2', { addedAt: 'yesterday' }),
  ]);

  await services.catalogService.refreshCatalog();

  expect(services.platform.system.loggedErrors).toMatchObject([
    { message: expect.stringMatching(/index 1.*"addedAt"/) },
  ]);
});

it('returns a catalog that cannot be stored', async () => {
  const { services } = await createCatalogServices();
  const error = new AppError('diskFull', 'No space');
  jest.spyOn(services.platform.keyValueStore, 'setItem').mockRejectedValue(error);

  const snapshot = await services.catalogService.refreshCatalog();

  expect(snapshot).toMatchObject({ items: CACHED_ITEMS, errorCode: null });
  expect(services.platform.system.loggedErrors).toEqual([error]);
});

it('reads the storage again after a failed read', async () => {
  const { services } = await createCatalogServices();
  jest.spyOn(services.platform.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('I/O'));
  await expect(services.catalogService.refreshCatalog()).rejects.toThrow('I/O');

  expect(await services.catalogService.refreshCatalog()).toMatchObject({ items: CACHED_ITEMS });
});

it('requests the whole catalog when the stored document is damaged', async () => {
  const { services } = await createCachedServices();
  const { keyValueStore } = services.platform;
  const stored = JSON.parse(await keyValueStore.getItem('catalog'));
  await keyValueStore.setItem('catalog', JSON.stringify({ ...stored, json: '[{' }));

  const { catalogService } = await restartServices(services);

  expect(await catalogService.refreshCatalog()).toMatchObject({ items: CACHED_ITEMS });
});

it('ignores the cache of another catalog URL', async () => {
  const { services } = await createCachedServices();
  services.platform.configuration.catalogUrl = (await startCatalogServer([])).catalogUrl;

  const { catalogService } = await restartServices(services);

  expect(await catalogService.getCachedItems()).toBeNull();
});
