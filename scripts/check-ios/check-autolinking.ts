import fs from 'node:fs';
import { join } from 'node:path';

import { findMissing, readJson, runScript } from './project-files';

function runAutolinking<Output>(rootDirectory: string, command: string): Output {
  const options = [command, '--platform', 'ios', '--json'];
  return JSON.parse(runScript(rootDirectory, 'expo/bin/autolinking', options));
}

function hasPodspec(packageDirectory: string): boolean {
  return [packageDirectory, join(packageDirectory, 'ios')]
    .filter(directory => fs.existsSync(directory))
    .some(directory => fs.readdirSync(directory).some(name => name.endsWith('.podspec')));
}

/** Every dependency with native code, and every local module, must become a pod. */
export function checkAutolinking(rootDirectory: string): string[] {
  const { dependencies } = readJson<{ dependencies: object }>(rootDirectory, 'package.json');
  const nativeDependencies = Object.keys(dependencies)
    // The Podfile links React Native itself.
    .filter(name => name !== 'react-native')
    .filter(name => hasPodspec(join(rootDirectory, 'node_modules', name)));
  const localModules = fs
    .readdirSync(join(rootDirectory, 'modules'), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);

  const expo = runAutolinking<{ modules: { packageName: string }[] }>(rootDirectory, 'resolve');
  const reactNative = runAutolinking<{ dependencies: object }>(
    rootDirectory,
    'react-native-config',
  );
  const linkedNames = [
    ...expo.modules.map(module => module.packageName),
    ...Object.keys(reactNative.dependencies),
  ];

  return findMissing([...nativeDependencies, ...localModules], linkedNames).map(
    name => `Autolinking does not resolve ${name}`,
  );
}
