import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { VENV_BIN_DIRECTORY, type ServerEnvironment } from './server-environment';

const REDIS_PING_SCRIPT = 'import os, redis; redis.from_url(os.environ["REDIS_URL"], socket_timeout=5).ping()';

export function checkServerPackages(): void {
  if (!existsSync(path.join(VENV_BIN_DIRECTORY, 'uvicorn'))) {
    throw new Error('The server packages are missing; run: poetry -C server install');
  }
}

export function checkRedis(env: ServerEnvironment): void {
  if (spawnSync('python', ['-c', REDIS_PING_SCRIPT], { env }).status !== 0) {
    throw new Error('Redis is unreachable; start it or set REDIS_URL');
  }
}

/** `create` leaves an existing database unchanged. */
export function manageDatabase(action: 'create' | 'drop', env: ServerEnvironment): void {
  const scriptPath = path.join(__dirname, 'manage_database.py');
  const { status, stderr } = spawnSync('python', [scriptPath, action], { env, encoding: 'utf8' });
  if (status !== 0) throw new Error(stderr.trim());
}
