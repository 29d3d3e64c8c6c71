// Fails when a migration is missing or a generated API file is stale.
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { manageDatabase } from '@/dev/runner/prerequisites';
import { ROOT_DIRECTORY, runServerCommand, SERVER_ENVIRONMENT } from '@/dev/runner/server-environment';

import { API_FILE_PATHS, writeApiFiles } from './api-files';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/api');

function isStale(filePath: string): boolean {
  const expected = readFileSync(path.join(OUTPUT_DIRECTORY, filePath));
  return !expected.equals(readFileSync(path.join(ROOT_DIRECTORY, filePath)));
}

// makemigrations reads the migration history, so the database must exist.
manageDatabase('create', SERVER_ENVIRONMENT);
runServerCommand('python', ['manage.py', 'makemigrations', '--check', '--dry-run']);

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
writeApiFiles(OUTPUT_DIRECTORY);
for (const filePath of API_FILE_PATHS.filter(isStale)) {
  console.error(`${filePath} is stale; run: npm run generate:api`);
  process.exitCode = 1;
}
