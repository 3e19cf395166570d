import { isDeepStrictEqual } from 'node:util';

import { MAX_IMAGES_PER_TRANSFER } from '@/src/libs/limits';
import { LANGUAGES } from '@/src/types/language.type';

import {
  APP_DIRECTORY,
  EXTENSION_DIRECTORY,
  findMatches,
  findMissing,
  readPlist,
  readSources,
  readText,
  TARGET_DIRECTORIES,
} from './project-files';

const APP_GROUP = '$(QUIPBOX_APP_GROUP)';
const SHARED_INFO = {
  CFBundleLocalizations: [...LANGUAGES],
  CFBundleShortVersionString: '$(MARKETING_VERSION)',
  CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
  QuipboxAppGroup: APP_GROUP,
};
const SHARED_ENTITLEMENTS = { 'com.apple.security.application-groups': [APP_GROUP] };
const PRIVACY_MANIFEST = { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] };

const EXPECTED_VALUES: Record<string, object> = {
  [`${APP_DIRECTORY}/Info.plist`]: {
    ...SHARED_INFO,
    ITSAppUsesNonExemptEncryption: false,
    QuipboxCloudContainer: '$(QUIPBOX_CLOUD_CONTAINER)',
  },
  [`${APP_DIRECTORY}/Quipbox.entitlements`]: {
    ...SHARED_ENTITLEMENTS,
    'com.apple.developer.icloud-container-identifiers': ['$(QUIPBOX_CLOUD_CONTAINER)'],
    'com.apple.developer.icloud-services': ['CloudKit'],
  },
  [`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`]: PRIVACY_MANIFEST,
  [`${EXTENSION_DIRECTORY}/Info.plist`]: {
    ...SHARED_INFO,
    NSExtension: {
      NSExtensionAttributes: {
        NSExtensionActivationRule: {
          // Version 2 also offers the extension when a caption or a link comes with the image.
          NSExtensionActivationDictionaryVersion: 2,
          NSExtensionActivationSupportsImageWithMaxCount: MAX_IMAGES_PER_TRANSFER,
        },
      },
      NSExtensionPointIdentifier: 'com.apple.share-services',
      NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).ShareViewController',
    },
  },
  [`${EXTENSION_DIRECTORY}/ShareExtension.entitlements`]: SHARED_ENTITLEMENTS,
  [`${EXTENSION_DIRECTORY}/PrivacyInfo.xcprivacy`]: PRIVACY_MANIFEST,
};

function findWrongValues(rootDirectory: string, path: string): string[] {
  const plist = readPlist(rootDirectory, path);
  return Object.entries(EXPECTED_VALUES[path])
    .filter(([key, value]) => !isDeepStrictEqual(plist[key], value))
    .map(([key, value]) => `${path}: ${key} must be ${JSON.stringify(value)}`);
}

/** Each target's Info.plist names one class: the scene delegate or the principal class. */
function findUndefinedClasses(rootDirectory: string, directory: string): string[] {
  const info = readText(rootDirectory, `${directory}/Info.plist`);
  const classNames = findMatches(info, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);
  if (classNames.length === 0) return [`${directory}/Info.plist names no entry class`];

  const swift = readSources(rootDirectory, directory, /\.swift$/);
  return findMissing(classNames, findMatches(swift, /\bclass (\w+):/g)).map(
    name => `${directory}/Info.plist names the undefined class ${name}`,
  );
}

export function checkPropertyLists(rootDirectory: string): string[] {
  return [
    ...Object.keys(EXPECTED_VALUES).flatMap(path => findWrongValues(rootDirectory, path)),
    ...TARGET_DIRECTORIES.flatMap(directory => findUndefinedClasses(rootDirectory, directory)),
  ];
}
