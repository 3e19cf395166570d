import { readFile } from 'node:fs/promises';

import express, { type RequestHandler, type Response, Router } from 'express';

import { serializeError } from '@/dev/protocol';
import { simulateDelay } from '@/dev/stand-ins/delay';
import { decodeImage } from '@/dev/stand-ins/image-codec';

import { createControls } from './controls';
import { type Device, getAssetPath } from './device';
import { CATALOG_DIRECTORY } from './paths';
import { assertInsideDevice, assertSafeArguments, getPlatformServices } from './platform-methods';

const MAX_BODY_SIZE = '2gb';
const THUMBNAIL_SIZE = 96;

/** A method that rejects is still answered with status 200, which keeps the console clean. */
async function sendResult(response: Response, runMethod: () => unknown): Promise<void> {
  try {
    const result = await runMethod();
    if (result instanceof Uint8Array) response.send(Buffer.from(result));
    else response.json({ result });
  } catch (error) {
    response.json({ error: serializeError(error) });
  }
}

function callMethod(target: object | undefined, name: string, args: unknown[]): unknown {
  const method: unknown = target && Object.hasOwn(target, name) && Reflect.get(target, name);
  if (typeof method !== 'function') throw new Error(`Unknown method ${name}`);
  return method(...args);
}

function createCatalogFaultHandler({ state, platform }: Device): RequestHandler {
  return async (request, response, next) => {
    // Browsers add this header to a request with If-None-Match, and Express then never answers 304.
    delete request.headers['cache-control'];
    await simulateDelay(state.catalogDelayMilliseconds);
    if (state.catalogFault === 'unreachable' || !platform.system.state.isOnline) {
      request.socket.destroy();
    } else if (state.catalogFault === 'serverError') {
      response.sendStatus(500);
    } else {
      response.set('Cache-Control', request.path.endsWith('.json') ? 'no-store' : 'max-age=86400');
      next();
    }
  };
}

export function createDeviceRouter(device: Device): Router {
  const router = Router();
  const controls = createControls(device);
  const services = new Map(Object.entries(getPlatformServices(device)));
  const parseJson = express.json({ limit: MAX_BODY_SIZE });

  router.post('/controls.:method', parseJson, ({ params, body }, response) =>
    sendResult(response, () => callMethod(controls, params.method, body)),
  );

  router.post('/sessions/:sessionId/:service.:method', parseJson, (request, response) =>
    sendResult(response, () => {
      const { sessionId, service, method } = request.params;
      if (sessionId !== device.sessionId) {
        throw new Error('Another page has opened this device. Reload to take it over.');
      }
      const call = { service, method, args: request.body };
      assertSafeArguments(device, call, `http://${request.headers.host}`);
      return callMethod(services.get(service), method, call.args);
    }),
  );

  router.post('/picked-files', express.raw({ limit: MAX_BODY_SIZE }), ({ body }, response) =>
    sendResult(response, () => device.platform.createPickedFile(body ?? Buffer.alloc(0)).path),
  );

  router.get('/file', async ({ query: { path, format } }, response) => {
    assertInsideDevice(device, path);
    // Browsers draw no HEIC, and their clipboard takes only PNG.
    if (format === 'png' || path.endsWith('.heic')) {
      const image = await decodeImage(await readFile(path));
      response.type('png').send(await image.png().toBuffer());
    } else {
      response.sendFile(path, { dotfiles: 'allow' });
    }
  });

  router.get('/assets/:assetId', async ({ params }, response) => {
    const image = await decodeImage(await readFile(getAssetPath(device, params.assetId)));
    response.type('png').send(await image.resize(THUMBNAIL_SIZE).png().toBuffer());
  });

  router.use('/catalog', createCatalogFaultHandler(device), express.static(CATALOG_DIRECTORY));
  return router;
}
