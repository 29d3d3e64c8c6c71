import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/runner/server-environment';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_MEGABYTES = 8;
const COMPILER_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc');
const COMPILERS_BY_HOST: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
// The options of a release build, which moves the debug information into a source map.
const COMPILER_OPTIONS = ['-emit-binary', '-O', '-w', '-output-source-map'];

/** Compiles the unminified bundle at `bundlePath` to `bytecodePath`, and throws when the result exceeds the limit. */
export function checkBytecodeSize(bundlePath: string, bytecodePath: string): void {
  const name = path.basename(bytecodePath);
  const host = `${process.platform}-${process.arch}`;
  const compiler = COMPILERS_BY_HOST[host];
  if (!compiler) return console.log(`${name}: size not checked, because the Hermes compiler has no ${host} build`);

  const options = [...COMPILER_OPTIONS, '-out', bytecodePath, bundlePath];
  execFileSync(path.join(COMPILER_DIRECTORY, compiler), options, { stdio: 'inherit' });
  const megabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  const summary = `${name}: ${megabytes.toFixed(2)} MB of Hermes bytecode`;
  if (megabytes > MAX_BYTECODE_MEGABYTES) throw new Error(`${summary}, above the ${MAX_BYTECODE_MEGABYTES} MB limit`);
  console.log(`${summary}, within the ${MAX_BYTECODE_MEGABYTES} MB limit`);
}
