import { createServer, type IncomingMessage, type Server } from 'node:http';

import express, { type ErrorRequestHandler, type RequestHandler, type Router } from 'express';

import { serializeError } from '@/dev/protocol';

import { createDevice } from './device';
import { createDeviceRouter } from './device-router';

const NAME_PATTERN = /^[a-z0-9-]{1,64}$/;

/** Refuses a request from another site, and one that DNS rebinding sent here. */
export function isLocalRequest({ headers, socket }: IncomingMessage): boolean {
  const isLocalHost = ['localhost', '127.0.0.1'].some(
    hostname => headers.host === `${hostname}:${socket.localPort}`,
  );
  return isLocalHost && (!headers.origin || headers.origin === `http://${headers.host}`);
}

const sendError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) next(error);
  else response.status(error.status ?? 400).json({ error: serializeError(error) });
};

/** `servePage` answers every request outside `/api`. */
export function createDevServer(dataDirectory: string, servePage: RequestHandler): Server {
  const app = express();
  const deviceRouters = new Map<string, Router>();

  app.use((request, response, next) => {
    if (isLocalRequest(request)) next();
    else response.status(403).send('The dev server accepts only its own Host and Origin');
  });

  app.use('/api/:cloud/:device', (request, response, next) => {
    const { cloud, device } = request.params;
    if (!NAME_PATTERN.test(cloud) || !NAME_PATTERN.test(device)) {
      throw new Error(`cloud and device must match ${NAME_PATTERN}`);
    }
    const key = `${cloud}/${device}`;
    const router =
      deviceRouters.get(key) ?? createDeviceRouter(createDevice(dataDirectory, { cloud, device }));
    deviceRouters.set(key, router);
    router(request, response, next);
  });

  app.use('/api', (_request, response) => response.sendStatus(404));
  app.use(servePage, sendError);
  // Without a timeout, the server never closes a connection that a client is about to reuse.
  return createServer({ keepAliveTimeout: 0 }, app);
}
