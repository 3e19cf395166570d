import { flattenBuildSettings, parse } from '@bacons/xcode/xcconfig';

import {
  APP_DIRECTORY,
  EXTENSION_DIRECTORY,
  findMatches,
  findMissing,
  readPlist,
  readSources,
  readText,
} from './project-files';
import { getTarget, listConfigurations, readXcodeProject } from './xcode-project';

const XCCONFIG_PATH = 'ios/Quipbox.xcconfig';
const BUNDLE_IDS = {
  Quipbox: '$(QUIPBOX_BUNDLE_ID)',
  ShareExtension: '$(QUIPBOX_BUNDLE_ID).share',
};
/** The directory of the Info.plist that each directory's Swift reads at run time. */
const INFO_DIRECTORIES = { modules: APP_DIRECTORY, [EXTENSION_DIRECTORY]: EXTENSION_DIRECTORY };

function checkSettings(rootDirectory: string): string[] {
  const settings = flattenBuildSettings(parse(readText(rootDirectory, XCCONFIG_PATH)));
  const plists = [APP_DIRECTORY, EXTENSION_DIRECTORY]
    .map(directory => readSources(rootDirectory, directory, /\.(plist|entitlements)$/))
    .join();
  const storeKit = readText(rootDirectory, `${APP_DIRECTORY}/Quipbox.storekit`);

  return [
    ...findMissing(findMatches(plists, /\$\((QUIPBOX_\w+)\)/g), Object.keys(settings)).map(
      name => `${XCCONFIG_PATH} does not set ${name}`,
    ),
    ...Object.keys(settings)
      .filter(name => name.endsWith('_URL') && !/^https:\/\$\(\)\/\S+$/.test(settings[name]))
      .map(name => `${name} must start with https:/$()/, but is ${settings[name]}`),
    ...findMissing(
      [settings.QUIPBOX_PRODUCT_ID],
      findMatches(storeKit, /"productID" : "(.*)"/g),
    ).map(id => `Quipbox.storekit has no product with the productID ${id}`),
  ];
}

function checkBuildConfigurations(rootDirectory: string): string[] {
  const project = readXcodeProject(rootDirectory);

  return [
    ...listConfigurations(project, project.root)
      .filter(({ baseConfigurationReference = '' }) => {
        return project.filePaths.get(baseConfigurationReference) !== XCCONFIG_PATH;
      })
      .map(({ name }) => `The project's ${name} configuration is not based on ${XCCONFIG_PATH}`),
    ...Object.entries(BUNDLE_IDS).flatMap(([targetName, bundleId]) =>
      listConfigurations(project, getTarget(project, targetName))
        .filter(({ buildSettings }) => buildSettings?.PRODUCT_BUNDLE_IDENTIFIER !== bundleId)
        .map(({ name }) => `${targetName} (${name}) must have the bundle id ${bundleId}`),
    ),
  ];
}

function checkInfoKeys(rootDirectory: string): string[] {
  return Object.entries(INFO_DIRECTORIES).flatMap(([sourceDirectory, infoDirectory]) => {
    const swift = readSources(rootDirectory, sourceDirectory, /\.swift$/);
    const keys = findMatches(swift, /(?<!Name\()"(Quipbox[A-Z]\w+)"/g);
    const info = readPlist(rootDirectory, `${infoDirectory}/Info.plist`);
    return findMissing(keys, Object.keys(info)).map(
      key => `${sourceDirectory} reads ${key}, which ${infoDirectory}/Info.plist lacks`,
    );
  });
}

/** Identifiers go from the xcconfig through the property lists to the Swift. */
export function checkIdentifiers(rootDirectory: string): string[] {
  return [
    ...checkSettings(rootDirectory),
    ...checkBuildConfigurations(rootDirectory),
    ...checkInfoKeys(rootDirectory),
  ];
}
