import concurrently from 'concurrently';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import waitOn from 'wait-on';

import { checkRedis, checkServerPackages, manageDatabase } from '@/dev/runner/prerequisites';
import { defineApi, defineCelery, defineMailCatcher } from '@/dev/runner/processes';
import { LOOPBACK_HOST, runServerCommand, SERVER_ENVIRONMENT } from '@/dev/runner/server-environment';

import type { RunSettings } from './run-settings';

const STARTUP_TIMEOUT_MS = 60_000;

export type AddCleanup = (cleanup: () => unknown) => void;

/** Starts the API, Celery and the mail catcher on a new database. */
export async function startBackend(settings: RunSettings, addCleanup: AddCleanup): Promise<void> {
  const { ports, directory, apiUrl, inboxUrl } = settings;
  const env = { ...SERVER_ENVIRONMENT, ...settings.serverVariables };
  const logPath = path.join(directory, 'backend.log');

  checkServerPackages();
  checkRedis(env);
  addCleanup(() => runServerCommand('python', ['-m', 'delete_redis_keys'], env));
  manageDatabase('create', env);
  addCleanup(() => manageDatabase('drop', env));
  runServerCommand('python', ['manage.py', 'migrate', '--verbosity', '0'], env);

  const { commands, result } = concurrently(
    [
      defineApi('dev_asgi:application', `--host ${LOOPBACK_HOST} --port ${ports.api}`, env),
      defineCelery(path.join(directory, 'scratch/celerybeat-schedule'), env),
      defineMailCatcher(ports.smtp, ports.inbox, env),
    ],
    { outputStream: createWriteStream(logPath), killOthersOn: ['failure'] },
  );
  const exit = Promise.allSettled([result]);
  addCleanup(() => {
    // The processes hold only this run's data, so there is nothing to shut down gracefully.
    commands.forEach((command) => command.kill('SIGKILL'));
    return exit;
  });

  const resources = [`${apiUrl}/health`, `${inboxUrl}/healthz`];
  const ready = waitOn({ resources, timeout: STARTUP_TIMEOUT_MS, proxy: false });
  const isReady = await Promise.race([ready.then(() => true), exit.then(() => false)]);
  if (!isReady) throw new Error(`A backend process exited during start-up; see ${logPath}`);
}
