import fs from 'node:fs';
import { basename, join } from 'node:path';

import { findMatches, findMissing, listFiles, readText, TARGET_DIRECTORIES } from './project-files';
import { listBuildFiles, readXcodeProject, type XcodeProject } from './xcode-project';

const SCHEME_PATH = 'ios/Quipbox.xcodeproj/xcshareddata/xcschemes/Quipbox.xcscheme';
const BUILD_INPUT = /\.(swift|xcassets|xcstrings|xcprivacy|storyboard)$/;

function findDanglingIds(rootDirectory: string, { objects }: XcodeProject): string[] {
  const text = JSON.stringify(objects) + readText(rootDirectory, SCHEME_PATH);
  return findMissing(findMatches(text, /"([0-9A-F]{24})"/g), Object.keys(objects)).map(
    id => `The project or its scheme refers to the undefined object ${id}`,
  );
}

function findAbsentFiles(rootDirectory: string, { objects, filePaths }: XcodeProject): string[] {
  return [...filePaths]
    .filter(([id, path]) => objects[id]?.sourceTree === '<group>' && !path.startsWith('ios/Pods/'))
    .filter(([, path]) => !fs.existsSync(join(rootDirectory, path)))
    .map(([, path]) => `The project refers to the absent file ${path}`);
}

function findUnbuiltFiles(rootDirectory: string, project: XcodeProject): string[] {
  return TARGET_DIRECTORIES.flatMap(directory => {
    const targetName = basename(directory);
    return findMissing(
      listFiles(rootDirectory, directory, BUILD_INPUT),
      listBuildFiles(project, targetName),
    ).map(path => `${path} is in no build phase of the target ${targetName}`);
  });
}

export function checkXcodeProject(rootDirectory: string): string[] {
  const project = readXcodeProject(rootDirectory);
  const embedsExtension = listBuildFiles(project, 'Quipbox').includes('ShareExtension.appex');

  return [
    ...findDanglingIds(rootDirectory, project),
    ...findAbsentFiles(rootDirectory, project),
    ...findUnbuiltFiles(rootDirectory, project),
    ...(embedsExtension ? [] : ['The app does not embed ShareExtension.appex']),
  ];
}
