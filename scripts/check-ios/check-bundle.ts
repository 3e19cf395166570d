import fs from 'node:fs';
import { join } from 'node:path';

import { listFiles, readJson, runScript } from './project-files';

const OUTPUT_DIRECTORY = 'dist/ios';
const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const NON_RELEASE_SOURCE = /^\/?(dev|test|e2e|bench)\/|^\/?src\/.*\.test\.tsx?$/;

/** Checks the output of `expo export` that is in dist/ios. */
export function inspectBundle(rootDirectory: string): string[] {
  const [bundlePath] = listFiles(rootDirectory, OUTPUT_DIRECTORY, /\.hbc$/);
  if (!bundlePath) return [`${OUTPUT_DIRECTORY} holds no Hermes bytecode`];

  const { sources } = readJson<{ sources: string[] }>(rootDirectory, `${bundlePath}.map`);
  const problems = sources
    .filter(source => NON_RELEASE_SOURCE.test(source))
    .map(source => `The bundle holds development or test code: ${source}`);

  const byteCount = fs.statSync(join(rootDirectory, bundlePath)).size;
  if (byteCount >= MAX_BUNDLE_BYTE_COUNT) {
    problems.push(`The bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTE_COUNT}`);
  }
  return problems;
}

export function checkBundle(rootDirectory: string): string[] {
  const options = ['--platform', 'ios', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  runScript(rootDirectory, 'expo/bin/cli', ['export', ...options]);
  return inspectBundle(rootDirectory);
}
