import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type IncomingMessage, request as sendRequest } from 'node:http';
import { type AddressInfo, connect, createServer } from 'node:net';
import { type Duplex, pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import type { RequestHandler } from 'express';

import { REPOSITORY_ROOT } from './paths';

const POLL_INTERVAL_MILLISECONDS = 200;

/** Metro listens on a port of its own. The dev server forwards to it, so the page has one origin. */
export interface MetroProxy {
  forwardRequest: RequestHandler;
  forwardUpgrade(request: IncomingMessage, socket: Duplex): void;
}

function spawnExpo(args: string[]): ChildProcess {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: REPOSITORY_ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  process.on('exit', () => child.kill());
  return child;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isListening(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, 'localhost', () => socket.end(() => resolve(true)));
    socket.on('error', () => resolve(false));
  });
}

export async function exportWebBuild(outputDirectory: string): Promise<void> {
  const child = spawnExpo(['export', '-p', 'web', '--output-dir', outputDirectory, 'dev']);
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

export async function startMetro(): Promise<MetroProxy> {
  const port = await findFreePort();
  const child = spawnExpo(['start', 'dev', '--web', '--localhost', '--port', String(port)]);
  child.on('exit', exitCode => process.exit(exitCode ?? 1));
  while (!(await isListening(port))) await sleep(POLL_INTERVAL_MILLISECONDS);

  return {
    forwardRequest(request, response, next) {
      const { method, headers, originalUrl: path } = request;
      const options = { host: 'localhost', port, method, headers, path, agent: false };
      const metroRequest = sendRequest(options, metroResponse => {
        response.writeHead(metroResponse.statusCode ?? 502, metroResponse.headers);
        metroResponse.pipe(response);
      });
      request.pipe(metroRequest.on('error', next));
    },
    forwardUpgrade({ url, headers }, socket) {
      const metroSocket = connect(port, 'localhost');
      const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
      metroSocket.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
      pipeline(socket, metroSocket, socket, () => socket.destroy());
    },
  };
}
