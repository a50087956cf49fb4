import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

interface Site {
  url: string;
  close: () => void;
}

/** Serves an exported web build on a free local port. */
export async function serve(directory: string): Promise<Site> {
  const server = createServer(sirv(directory, { ignores: false, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const address = server.address();
  if (!address || typeof address === 'string') throw new Error('The server has no port');
  return { url: `http://127.0.0.1:${address.port}`, close: () => server.close() };
}
