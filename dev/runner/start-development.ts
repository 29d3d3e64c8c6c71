import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import waitOn from 'wait-on';

import { choosePorts, getLanHost, type Ports } from './addresses';
import { checkRedis, checkServerPackages, manageDatabase } from './prerequisites';
import { defineApi, defineCelery, defineMailCatcher } from './processes';
import {
  DEVELOPMENT_SETTINGS,
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
  runServerCommand,
  SERVER_ENVIRONMENT,
  type ServerEnvironment,
} from './server-environment';
import { formatSummary } from './summary';

const STARTUP_TIMEOUT_MS = 180_000;
const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');

function prepareServer(env: ServerEnvironment): void {
  checkServerPackages();
  checkRedis(env);
  manageDatabase('create', env);
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  runServerCommand('python', ['manage.py', 'migrate', '--verbosity', '0'], env);
  runServerCommand('python', ['manage.py', 'seed_demo'], env);
}

function defineProcesses(isLan: boolean, ports: Ports, env: ServerEnvironment): ConcurrentlyCommandInput[] {
  const listenOptions = `--host ${isLan ? '0.0.0.0' : LOOPBACK_HOST} --port ${ports.api}`;
  const reloadOptions = '--reload --reload-dir . --reload-dir ../dev/server';
  return [
    defineApi('dev_asgi:application', `${listenOptions} ${reloadOptions} --no-access-log`, env),
    defineCelery(path.join(BUILD_DIRECTORY, 'celerybeat-schedule'), env),
    defineMailCatcher(ports.smtp, ports.inbox, env),
    {
      name: 'metro',
      command: `expo start --dev-client --host ${isLan ? 'lan' : 'localhost'} --port ${ports.metro}`,
      cwd: ROOT_DIRECTORY,
      env: { API_URL: env.PUBLIC_URL },
    },
    {
      name: 'preview',
      command: `expo start --host localhost --port ${ports.preview}`,
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: { EXPO_PUBLIC_API_URL: env.PUBLIC_URL },
    },
  ];
}

async function startDevelopment(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const host = isLan ? getLanHost() : LOOPBACK_HOST;
  const ports = await choosePorts();
  const env = {
    MARKETPLACE_WEBHOOK_URL: `http://${LOOPBACK_HOST}:${ports.api}/simulator/webhooks`,
    MARKETPLACE_WEBHOOK_SECRET: `whsec_${btoa('development-webhook-secret-01234')}`,
    ...SERVER_ENVIRONMENT,
    ...DEVELOPMENT_SETTINGS,
    PUBLIC_URL: `http://${host}:${ports.api}`,
    EMAIL_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
  };
  prepareServer(env);

  const { result } = concurrently(defineProcesses(isLan, ports, env), {
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
  });
  const resources = [`${env.PUBLIC_URL}/health`, `tcp:localhost:${ports.preview}`, `tcp:localhost:${ports.metro}`];
  waitOn({ resources, timeout: STARTUP_TIMEOUT_MS, proxy: false }).then(
    () => console.log(formatSummary(host, ports)),
    (error: Error) => console.error(error.message),
  );
  await result.catch(() => {
    throw new Error('A process failed, so the others were stopped; its output is above');
  });
}

// The explicit exit ends a start-up wait that is still polling.
startDevelopment().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
