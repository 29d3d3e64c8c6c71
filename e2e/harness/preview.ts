import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

import { LOOPBACK_HOST, ROOT_DIRECTORY, SERVER_ENVIRONMENT } from '@/dev/runner/server-environment';

/** Exports the development entry into `outputDirectory` and serves it. */
export async function startPreview(outputDirectory: string, port: number): Promise<Server> {
  await promisify(execFile)('expo', ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: SERVER_ENVIRONMENT,
  });
  const server = createServer(sirv(outputDirectory, { single: true })).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}
