import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createRemote } from '@/dev/protocol';

import { createDevServer } from './create-server';

let dataDirectory, server, deviceUrl, controls;

beforeEach(async () => {
  dataDirectory = mkdtempSync(join(tmpdir(), 'quipbox-server-'));
  server = createDevServer(dataDirectory, (_request, response) => response.send('page'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  deviceUrl = `http://127.0.0.1:${server.address().port}/api/default/a`;
  controls = createRemote(`${deviceUrl}/controls`);
});

afterEach(async () => {
  await controls.startSession();
  server.closeAllConnections();
  await once(server.close(), 'close');
  rmSync(dataDirectory, { recursive: true });
});

async function loadPage() {
  const { id, directories } = await controls.startSession();
  const database = createRemote(`${deviceUrl}/sessions/${id}/database`);
  await database.open();
  return {
    database,
    directories,
    fileStore: createRemote(`${deviceUrl}/sessions/${id}/fileStore`),
  };
}

async function getCatalog(headers = {}) {
  const [response] = await once(get(`${deviceUrl}/catalog/catalog.json`, { headers }), 'response');
  return response.resume();
}

it.each([{ Origin: 'https://other.example' }, { Host: 'other.example' }])(
  'refuses a request with the header %j',
  async headers => {
    expect((await getCatalog(headers)).statusCode).toBe(403);
  },
);

it('refuses a path outside the data directory of the device', async () => {
  const { fileStore, directories } = await loadPage();
  const outsidePath = `${directories.library}/../../../outside.txt`;

  await expect(fileStore.writeText(outsidePath, 'text')).rejects.toThrow('outside');
  expect((await fetch(`${deviceUrl}/file?path=${outsidePath}`)).status).toBe(400);
});

it('rolls back the open transaction of a reloaded page', async () => {
  const { database } = await loadPage();
  await database.executeSql('CREATE TABLE Note (text)');
  await database.executeSql('BEGIN IMMEDIATE');
  await database.executeSql('INSERT INTO Note VALUES (?)', ['draft']);

  const reloadedPage = await loadPage();

  expect(await reloadedPage.database.executeSql('SELECT * FROM Note')).toEqual([]);
  await expect(database.executeSql('COMMIT')).rejects.toThrow('Another page');
});

it('keeps the code of an AppError', async () => {
  const { fileStore, directories } = await loadPage();

  await expect(fileStore.readText(`${directories.library}/absent`)).rejects.toMatchObject({
    code: 'fileMissing',
  });
});

it('answers 304 for an unchanged catalog', async () => {
  const { headers } = await getCatalog();

  const response = await getCatalog({ 'If-None-Match': headers.etag, 'Cache-Control': 'no-cache' });

  expect(response.statusCode).toBe(304);
});

it('answers 500 while the catalog fault is set', async () => {
  await controls.updateState({ preview: { catalogFault: 'serverError' } });

  expect((await getCatalog()).statusCode).toBe(500);
});
