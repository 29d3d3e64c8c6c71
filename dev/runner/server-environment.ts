import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const VENV_BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');
export const LOOPBACK_HOST = '127.0.0.1';

/** The inherited environment, completed with development values for every variable that the server requires. */
export const SERVER_ENVIRONMENT = {
  // A URL without a host connects through the local socket as the current user, as psql does.
  DATABASE_URL: 'postgres:///tafaddal_dev',
  REDIS_URL: `redis://${LOOPBACK_HOST}:6379/0`,
  EMAIL_URL: `smtp://${LOOPBACK_HOST}:1025`,
  PUBLIC_URL: `http://${LOOPBACK_HOST}:8000`,
  MEDIA_ROOT: path.join(ROOT_DIRECTORY, 'build/media'),
  SECRET_KEY: 'development-secret-key-that-protects-no-real-data-0123456789',
  MARKETPLACE_API_KEY: 'development-marketplace-key-0123456789',
  ...process.env,
  PATH: [VENV_BIN_DIRECTORY, path.join(ROOT_DIRECTORY, 'node_modules/.bin'), process.env.PATH].join(path.delimiter),
  PYTHONUNBUFFERED: '1',
};

export type ServerEnvironment = typeof SERVER_ENVIRONMENT & NodeJS.ProcessEnv;

export const DEVELOPMENT_SETTINGS = {
  PYTHONPATH: path.join(ROOT_DIRECTORY, 'dev/server'),
  DJANGO_SETTINGS_MODULE: 'dev_settings',
};

/** Runs a program of the virtual environment in `server/`, and throws when it exits with a failure. */
export function runServerCommand(program: string, args: string[], env: ServerEnvironment = SERVER_ENVIRONMENT): void {
  execFileSync(program, args, { cwd: SERVER_DIRECTORY, env, stdio: 'inherit' });
}
