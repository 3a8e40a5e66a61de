import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { PREVIEW_DIRECTORY } from './buildPreview';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface PreviewServer {
  /** The origin, with no trailing slash. */
  url: string;
  close(): Promise<void>;
}

/** Serves the output of `buildPreview` on a free loopback port. */
export async function servePreview(directory = PREVIEW_DIRECTORY): Promise<PreviewServer> {
  const server = createServer(sirv(directory)).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
