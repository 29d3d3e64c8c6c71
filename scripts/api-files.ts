import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { runServerCommand } from '@/dev/runner/server-environment';

const OPENAPI_PATH = 'server/openapi.yaml';
const TYPES_PATH = 'src/api/schema.ts';
const TYPE_OPTIONS = ['--root-types', '--root-types-no-schema-prefix', '--default-non-nullable=false'];

export const API_FILE_PATHS = [OPENAPI_PATH, TYPES_PATH];

/** Writes `API_FILE_PATHS` below the absolute path `outputDirectory`. */
export function writeApiFiles(outputDirectory: string): void {
  const openApiPath = path.join(outputDirectory, OPENAPI_PATH);
  const typesPath = path.join(outputDirectory, TYPES_PATH);
  mkdirSync(path.dirname(openApiPath), { recursive: true });
  runServerCommand('python', ['manage.py', 'spectacular', '--validate', '--fail-on-warn', '--file', openApiPath]);
  runServerCommand('openapi-typescript', [openApiPath, '--output', typesPath, ...TYPE_OPTIONS]);
}
