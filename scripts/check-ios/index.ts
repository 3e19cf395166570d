import { resolve } from 'node:path';

import { checkAssets } from './check-assets';
import { checkAutolinking } from './check-autolinking';
import { checkBundle } from './check-bundle';
import { checkCodegen } from './check-codegen';
import { checkExtensionConstants } from './check-extension-constants';
import { checkIdentifiers } from './check-identifiers';
import { checkNativeModules } from './check-native-modules';
import { checkPropertyLists } from './check-property-lists';
import { checkStrings } from './check-strings';
import { checkXcodeProject } from './check-xcode-project';

/** Returns one message for each problem. */
type Check = (rootDirectory: string) => string[] | Promise<string[]>;

const CHECKS: Record<string, Check> = {
  'Xcode project': checkXcodeProject,
  'Property lists': checkPropertyLists,
  Identifiers: checkIdentifiers,
  'String catalogs': checkStrings,
  'Icon and fonts': checkAssets,
  'Extension constants': checkExtensionConstants,
  'Native modules': checkNativeModules,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Hermes bundle': checkBundle,
};

async function runCheck(check: Check): Promise<string[]> {
  try {
    return await check(resolve(__dirname, '../..'));
  } catch (error) {
    return [String(error)];
  }
}

async function runChecks(): Promise<void> {
  for (const [name, check] of Object.entries(CHECKS)) {
    const problems = await runCheck(check);
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'}  ${name}`);
    for (const problem of problems) {
      console.log(`      ${problem}`);
      process.exitCode = 1;
    }
  }
}

void runChecks();
