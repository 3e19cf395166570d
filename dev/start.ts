import { once } from 'node:events';
import type { Server } from 'node:http';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import express from 'express';

import { createDevServer, isLocalRequest } from './server/create-server';
import { exportWebBuild, startMetro } from './server/metro';
import { REPOSITORY_ROOT } from './server/paths';

const port = Number(process.env.PORT ?? 8081);
const dataDirectory = resolve(process.env.DATA_DIRECTORY ?? join(REPOSITORY_ROOT, '.dev-data'));

async function createMetroServer(): Promise<Server> {
  const metro = await startMetro();
  return createDevServer(dataDirectory, metro.forwardRequest).on('upgrade', (request, socket) => {
    if (isLocalRequest(request)) metro.forwardUpgrade(request, socket);
    else socket.destroy();
  });
}

async function createExportServer(): Promise<Server> {
  const outputDirectory = join(REPOSITORY_ROOT, 'dev/dist', String(port));
  await exportWebBuild(outputDirectory);
  return createDevServer(dataDirectory, express.static(outputDirectory));
}

async function startPreview(): Promise<void> {
  const { values } = parseArgs({ options: { export: { type: 'boolean' } } });
  const server = await (values.export ? createExportServer() : createMetroServer());
  await once(server.listen(port, '127.0.0.1'), 'listening');
  console.log(`\nQuipbox preview: http://localhost:${port}\n`);
}

// `process.exit` runs the exit handlers, which end the child processes.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

startPreview().catch(error => {
  console.error(`Cannot start the preview on PORT ${port}:`, error);
  process.exit(1);
});
