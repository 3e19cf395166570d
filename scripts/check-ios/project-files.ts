import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';

import { parse } from 'plist';

export const APP_DIRECTORY = 'ios/Quipbox';
export const EXTENSION_DIRECTORY = 'ios/ShareExtension';
export const TARGET_DIRECTORIES = [APP_DIRECTORY, EXTENSION_DIRECTORY];

export function readText(rootDirectory: string, path: string): string {
  return fs.readFileSync(join(rootDirectory, path), 'utf8');
}

export function readJson<Value>(rootDirectory: string, path: string): Value {
  return JSON.parse(readText(rootDirectory, path));
}

export function readPlist<Value = Record<string, unknown>>(
  rootDirectory: string,
  path: string,
): Value {
  try {
    return parse(readText(rootDirectory, path)) as Value;
  } catch (cause) {
    throw new Error(`${path} is not a readable property list: ${cause}`, { cause });
  }
}

/** Returns the paths under `directory` that match `pattern`, relative to `rootDirectory`. */
export function listFiles(rootDirectory: string, directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(join(rootDirectory, directory), { recursive: true, encoding: 'utf8' })
    .map(path => join(directory, path))
    .filter(path => pattern.test(path));
}

/** Returns the concatenated text of the files that `listFiles` finds. */
export function readSources(rootDirectory: string, directory: string, pattern: RegExp): string {
  return listFiles(rootDirectory, directory, pattern)
    .map(path => readText(rootDirectory, path))
    .join('\n');
}

/** Returns the first capture group of each match. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map(match => match[1]))];
}

export function findMissing(expected: readonly string[], actual: readonly string[]): string[] {
  return expected.filter(value => !actual.includes(value));
}

/** Runs a package's Node script and returns its output. Throws when the script fails. */
export function runScript(rootDirectory: string, specifier: string, options: string[]): string {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve(specifier), ...options],
    {
      cwd: rootDirectory,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  if (status !== 0)
    throw new Error(`${specifier} ended with status ${status}:\n${stdout}${stderr}`);
  return stdout;
}
