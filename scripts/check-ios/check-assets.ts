import { basename, join } from 'node:path';

import sharp from 'sharp';

import {
  APP_DIRECTORY,
  EXTENSION_DIRECTORY,
  findMatches,
  findMissing,
  listFiles,
  readPlist,
  readSources,
} from './project-files';
import { listBuildFiles, readXcodeProject } from './xcode-project';

const ICON_PATH = `${APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset/app-icon.png`;
/** The icon library's pod copies this font into the app. */
const ICON_FONT = 'MaterialDesignIcons.ttf';

async function checkIcon(rootDirectory: string): Promise<string[]> {
  const { width, height, hasAlpha } = await sharp(join(rootDirectory, ICON_PATH)).metadata();
  const isAccepted = width === 1024 && height === 1024 && !hasAlpha;
  return isAccepted ? [] : [`${ICON_PATH} must have 1024 × 1024 pixels and no alpha channel`];
}

function checkFonts(rootDirectory: string, directory: string, usedFonts: string[]): string[] {
  const info = readPlist<{ UIAppFonts: string[] }>(rootDirectory, `${directory}/Info.plist`);
  const buildFiles = listBuildFiles(readXcodeProject(rootDirectory), basename(directory));

  return [
    ...findMissing(usedFonts, info.UIAppFonts).map(
      font => `${directory}/Info.plist: UIAppFonts lacks ${font}`,
    ),
    ...findMissing(info.UIAppFonts, [...buildFiles.map(path => basename(path)), ICON_FONT]).map(
      font => `The target ${basename(directory)} does not copy ${font}`,
    ),
  ];
}

export async function checkAssets(rootDirectory: string): Promise<string[]> {
  const textFonts = listFiles(rootDirectory, 'src/assets/fonts', /\.ttf$/).map(path =>
    basename(path),
  );
  const swift = readSources(rootDirectory, EXTENSION_DIRECTORY, /\.swift$/);
  const extensionFonts = findMatches(swift, /Font\.custom\("(.+?)"/g).map(name => `${name}.ttf`);

  return [
    ...(await checkIcon(rootDirectory)),
    ...checkFonts(rootDirectory, APP_DIRECTORY, [...textFonts, ICON_FONT]),
    ...checkFonts(rootDirectory, EXTENSION_DIRECTORY, extensionFonts),
  ];
}
