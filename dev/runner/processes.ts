import type { ConcurrentlyCommandInput } from 'concurrently';

import { LOOPBACK_HOST, SERVER_DIRECTORY, type ServerEnvironment } from './server-environment';

export function defineMailCatcher(
  smtpPort: number,
  inboxPort: number,
  env: ServerEnvironment,
): ConcurrentlyCommandInput {
  const smtpOptions = `--ip ${LOOPBACK_HOST} --smtp ${smtpPort}`;
  return { name: 'mail', command: `maildev ${smtpOptions} --web-ip ${LOOPBACK_HOST} --web ${inboxPort} --silent`, env };
}

export function defineApi(application: string, options: string, env: ServerEnvironment): ConcurrentlyCommandInput {
  const command = `uvicorn ${application} ${options} --timeout-graceful-shutdown 2`;
  return { name: 'api', command, cwd: SERVER_DIRECTORY, env };
}

export function defineCelery(schedulePath: string, env: ServerEnvironment): ConcurrentlyCommandInput {
  const command = `celery --quiet -A config worker --beat --schedule "${schedulePath}"`;
  return { name: 'celery', command, cwd: SERVER_DIRECTORY, env };
}
