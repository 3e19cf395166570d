import { LANGUAGES } from '@/src/types/language.type';

import {
  APP_DIRECTORY,
  EXTENSION_DIRECTORY,
  findMatches,
  findMissing,
  readJson,
  readPlist,
  readSources,
  readText,
} from './project-files';

type Localizations = Record<string, { stringUnit: { value: string } } | undefined>;

interface StringCatalog {
  strings: Record<string, { localizations?: Localizations }>;
}

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function listFormatSpecifiers(text: string): string {
  return (text.match(/%(\d\$)?(lld|@)/g) ?? []).sort().join();
}

function checkCatalog(rootDirectory: string, path: string, usedKeys: string[]): string[] {
  const { strings } = readJson<StringCatalog>(rootDirectory, path);

  return usedKeys.flatMap(key => {
    const localizations = strings[key]?.localizations ?? {};
    const specifiers = listFormatSpecifiers(localizations.en?.stringUnit.value ?? '');
    return LANGUAGES.flatMap(language => {
      const text = localizations[language]?.stringUnit.value;
      if (!text) return `${path}: ${key} has no ${language} text`;
      if (listFormatSpecifiers(text) === specifiers) return [];
      return `${path}: the format specifiers of ${key} differ between en and ${language}`;
    });
  });
}

function listExtensionKeys(rootDirectory: string): string[] {
  const swift = readSources(rootDirectory, EXTENSION_DIRECTORY, /\.swift$/);
  const errorSource = readText(rootDirectory, `${EXTENSION_DIRECTORY}/Model/ShareError.swift`);
  return [
    ...findMatches(swift, /getText\("([\w.]+)"/g),
    ...findMatches(errorSource, /^ {2}case (\w+)$/gm).map(name => `error.${name}`),
  ];
}

export function checkStrings(rootDirectory: string): string[] {
  const info = readPlist(rootDirectory, `${APP_DIRECTORY}/Info.plist`);

  return [
    ...findMissing(USAGE_KEYS, Object.keys(info)).map(key => `Info.plist lacks ${key}`),
    ...checkCatalog(rootDirectory, `${APP_DIRECTORY}/InfoPlist.xcstrings`, USAGE_KEYS),
    ...checkCatalog(
      rootDirectory,
      `${EXTENSION_DIRECTORY}/Localizable.xcstrings`,
      listExtensionKeys(rootDirectory),
    ),
  ];
}
