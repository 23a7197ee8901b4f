import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HttpServer {
  url: string;
  stop(): Promise<void>;
}

type RequestHandler = (request: IncomingMessage, response: ServerResponse) => unknown;

/** Serves `handleRequest` on loopback. Port 0 takes any free port. */
export async function startHttpServer(handleRequest: RequestHandler, port = 0): Promise<HttpServer> {
  const server = createServer(handleRequest).listen({ host: '127.0.0.1', port, backlog: 4096 });
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
