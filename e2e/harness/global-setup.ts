import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { startBackend } from './backend';
import { startPreview } from './preview';
import { createRunSettings, publishRunSettings } from './run-settings';

/** Keeps the backend log and the failure artifacts when there are any. */
function removeRunDirectory(directory: string): void {
  const resultsDirectory = path.join(directory, 'results');
  const hasFailures =
    existsSync(resultsDirectory) && readdirSync(resultsDirectory).some((name) => !name.startsWith('.'));
  if (!hasFailures) rmSync(directory, { recursive: true, force: true });
}

export default async function setUpRun(): Promise<() => Promise<void>> {
  const settings = await createRunSettings();
  publishRunSettings(settings);
  const scratchDirectory = path.join(settings.directory, 'scratch');
  mkdirSync(scratchDirectory, { recursive: true });

  const cleanups: (() => unknown)[] = [() => rmSync(scratchDirectory, { recursive: true, force: true })];
  async function runCleanups() {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }

  const outcomes = await Promise.allSettled([
    startPreview(path.join(scratchDirectory, 'preview'), settings.ports.app).then((server) =>
      cleanups.push(() => server.close()),
    ),
    startBackend(settings, (cleanup) => cleanups.push(cleanup)),
  ]);
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) {
    await runCleanups();
    throw failure.reason;
  }

  return async () => {
    await runCleanups();
    removeRunDirectory(settings.directory);
  };
}
