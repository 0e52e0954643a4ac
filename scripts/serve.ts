import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Chromium grants persistent storage here, and refuses it on "localhost". */
export const HOST = '127.0.0.1';

/** Serves an exported build to this computer alone. Port 0 takes any free one. */
export async function serve(folder: string, port: number): Promise<Server> {
  const server = createServer(sirv(folder, { single: true, etag: true, dev: true })).listen(port, HOST);
  await once(server, 'listening');
  return server;
}

export const addressOf = (server: Server): string => `http://${HOST}:${(server.address() as AddressInfo).port}`;
