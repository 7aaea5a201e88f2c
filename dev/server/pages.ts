import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Api } from '../../server/src/core/context';
import { CONTROL_PATH, SIMULATOR_PATH } from '../simulator/world/control';

const VITE_CONFIG = join(__dirname, '../vite.config.mts');

export interface Pages {
  origin: string;
  /** Gives the API every request that is not for the simulator's own pages. */
  shareWith(api: Api): void;
  close(): void;
}

export const buildPages = async (): Promise<void> => {
  await (await import('vite')).build({ configFile: VITE_CONFIG });
};

const pageHandler = async (from: 'source' | 'build', server: Server) => {
  if (from === 'build') return (await import('sirv')).default(join(__dirname, '../dist'));
  const vite = await import('vite');
  const options = { middlewareMode: true, hmr: { server } };
  const { middlewares, environments } = await vite.createServer({
    configFile: VITE_CONFIG,
    server: options,
  });
  // Bundling the libraries, which happens once, blocks this process for longer than a query may.
  const libraries = environments.client.depsOptimizer;
  await libraries?.scanProcessing;
  await Promise.all(libraries?.metadata.depInfoList.map(({ processing }) => processing) ?? []);
  return middlewares;
};

/** One address on loopback for the simulator and the API. */
export const servePages = async (from: 'source' | 'build', port = 0): Promise<Pages> => {
  const server = createServer();
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const sendPage = await pageHandler(from, server);
  const isPage = (url = ''): boolean =>
    url.startsWith(SIMULATOR_PATH) && !url.startsWith(CONTROL_PATH);

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    shareWith(api) {
      server.on('request', (request, response) =>
        isPage(request.url) ? sendPage(request, response) : api.routing(request, response),
      );
      server.on('upgrade', (request, ...rest) => {
        if (!isPage(request.url)) api.server.emit('upgrade', request, ...rest);
      });
    },
    close: () => server.close().closeAllConnections(),
  };
};
