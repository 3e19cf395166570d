import { join } from 'node:path';

import { runScript } from './project-files';

/** Runs the code generation of `pod install`, which throws on an invalid native specification. */
export function checkCodegen(rootDirectory: string): string[] {
  runScript(rootDirectory, 'react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', rootDirectory],
    ...['--targetPlatform', 'ios'],
    ...['--outputPath', join(rootDirectory, 'dist/ios-codegen')],
  ]);
  return [];
}
