import getPort from 'get-port';
import path from 'node:path';

import {
  DEVELOPMENT_SETTINGS,
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
  SERVER_ENVIRONMENT,
} from '@/dev/runner/server-environment';

export type RunSettings = Awaited<ReturnType<typeof createRunSettings>>;

/** Chooses the ports, database, Redis keys and directory of one run, which shares none of them with another run. */
export async function createRunSettings() {
  const choosePort = () => getPort({ host: LOOPBACK_HOST });
  const ports = {
    api: await choosePort(),
    app: await choosePort(),
    smtp: await choosePort(),
    inbox: await choosePort(),
  };
  const directory = path.join(ROOT_DIRECTORY, 'build/e2e', String(process.env.E2E_RUN_ID));
  const databaseUrl = new URL(SERVER_ENVIRONMENT.DATABASE_URL);
  databaseUrl.pathname = `/tafaddal_e2e_${process.env.E2E_RUN_ID}`;
  const apiUrl = `http://${LOOPBACK_HOST}:${ports.api}`;
  return {
    ports,
    directory,
    apiUrl,
    appUrl: `http://${LOOPBACK_HOST}:${ports.app}`,
    inboxUrl: `http://${LOOPBACK_HOST}:${ports.inbox}`,
    serverVariables: {
      DATABASE_URL: databaseUrl.href,
      REDIS_KEY_PREFIX: `tafaddal-e2e-${process.env.E2E_RUN_ID}`,
      EMAIL_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
      PUBLIC_URL: apiUrl,
      MEDIA_ROOT: path.join(directory, 'scratch/media'),
      PYTHONPATH: [path.join(ROOT_DIRECTORY, 'e2e/server'), DEVELOPMENT_SETTINGS.PYTHONPATH].join(path.delimiter),
      DJANGO_SETTINGS_MODULE: 'e2e_settings',
    },
  };
}

/** Workers inherit the environment of the process that ran the global set-up. */
export function publishRunSettings(settings: RunSettings): void {
  process.env.E2E_RUN_SETTINGS = JSON.stringify(settings);
}

export function getRunSettings(): RunSettings {
  const json = process.env.E2E_RUN_SETTINGS;
  if (!json) throw new Error('E2E_RUN_SETTINGS is not set; call getRunSettings inside a test or fixture');
  return JSON.parse(json) as RunSettings;
}
