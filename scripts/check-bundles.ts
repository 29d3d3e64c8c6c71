// Exports the production entry for both platforms, and fails when a bundle has development or test code or is too large.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/runner/server-environment';

import { checkBytecodeSize } from './check-bytecode-size';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const ADAPTER_SOURCE = '/src/device/create-device-services.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|scripts|src\/testing)\//;

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // A release build compiles unminified JavaScript. That is a separate step here, as Hermes has no Linux Arm compiler.
  const options = ['--source-maps', '--no-bytecode', '--no-minify', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync('expo', ['export', ...platformOptions, ...options], {
    cwd: ROOT_DIRECTORY,
    env: { API_URL: 'https://api.example.com', GOOGLE_MAPS_ANDROID_API_KEY: 'bundle-check', ...process.env },
    stdio: 'inherit',
  });
}

function findBundle(platform: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const [fileName, ...otherFileNames] = readdirSync(directory).filter((name) => name.endsWith('.js'));
  if (!fileName || otherFileNames.length > 0) throw new Error(`Expected exactly one bundle in ${directory}`);
  return path.join(directory, fileName);
}

function checkBundle(platform: string): void {
  const bundlePath = findBundle(platform);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  // This proves that the paths have the form that FORBIDDEN_SOURCE_PATTERN expects.
  if (!sources.includes(ADAPTER_SOURCE)) throw new Error(`The ${platform} source map lacks ${ADAPTER_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from development or test code`);
  checkBytecodeSize(bundlePath, path.join(OUTPUT_DIRECTORY, `${platform}.hbc`));
}

exportBundles();
PLATFORMS.forEach(checkBundle);
