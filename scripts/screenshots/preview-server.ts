import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveHandler from 'serve-handler';

const PREVIEW_DIRECTORY = path.resolve('dev/dist');

export function exportPreview(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function servePreview(): Promise<{ url: string; close: () => void }> {
  const config = {
    public: PREVIEW_DIRECTORY,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => void serveHandler(request, response, config));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
