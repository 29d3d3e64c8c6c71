// Usage: tsx scripts/run-server-command.ts <program> [arguments]
import { spawnSync } from 'node:child_process';

import { checkServerPackages } from '@/dev/runner/prerequisites';
import { SERVER_DIRECTORY, SERVER_ENVIRONMENT } from '@/dev/runner/server-environment';

const [program, ...args] = process.argv.slice(2);
if (!program) throw new Error('The first argument must name a program in server/.venv/bin');

checkServerPackages();
const { status, error } = spawnSync(program, args, {
  cwd: SERVER_DIRECTORY,
  env: SERVER_ENVIRONMENT,
  stdio: 'inherit',
});
if (error) throw error;
process.exitCode = status ?? 1;
