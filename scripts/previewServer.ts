import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface PreviewServer {
  origin: string;
  close(): void;
}

/** Serves the built preview on a free loopback port. `PREVIEW_DIR` names another build. */
export async function servePreview(): Promise<PreviewServer> {
  const server = createServer(sirv(String(process.env.PREVIEW_DIR ?? 'dist/preview'), { etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
