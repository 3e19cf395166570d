import { join } from 'node:path';

import { parse } from '@bacons/xcode/json';

import { readText } from './project-files';

/** The fields of project.pbxproj objects that the checks read. */
export interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  mainGroup?: string;
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  baseConfigurationReference?: string;
  buildSettings?: Record<string, unknown>;
}

export interface XcodeProject {
  objects: Record<string, ProjectObject | undefined>;
  root: ProjectObject;
  /** By object id, relative to the repository root. A build product has its name only. */
  filePaths: Map<string, string>;
}

export function readXcodeProject(rootDirectory: string): XcodeProject {
  const document = parse(readText(rootDirectory, 'ios/Quipbox.xcodeproj/project.pbxproj'));
  const { objects, rootObject } = document as {
    objects: Record<string, ProjectObject>;
    rootObject: string;
  };
  const filePaths = new Map<string, string>();

  function collectPaths(id: string, parentPath: string): void {
    const { isa, path = '', sourceTree, children = [] } = objects[id] ?? {};
    const fullPath = sourceTree === '<group>' ? join(parentPath, path) : path;
    if (isa === 'PBXFileReference') filePaths.set(id, fullPath);
    for (const childId of children) collectPaths(childId, fullPath);
  }

  const root = objects[rootObject];
  collectPaths(root.mainGroup ?? '', 'ios');
  return { objects, root, filePaths };
}

function getObjects(project: XcodeProject, ids: string[] = []): ProjectObject[] {
  return ids.flatMap(id => project.objects[id] ?? []);
}

export function getTarget(project: XcodeProject, name: string): ProjectObject {
  const target = Object.values(project.objects).find(
    object => object?.isa === 'PBXNativeTarget' && object.name === name,
  );
  if (!target) throw new Error(`The Xcode project has no target named ${name}`);
  return target;
}

/** Returns the paths of the files that a target compiles, copies or embeds. */
export function listBuildFiles(project: XcodeProject, targetName: string): string[] {
  return getObjects(project, getTarget(project, targetName).buildPhases)
    .flatMap(phase => getObjects(project, phase.files))
    .flatMap(buildFile => project.filePaths.get(buildFile.fileRef ?? '') ?? []);
}

/** `owner` is a target or the project's root object. */
export function listConfigurations(project: XcodeProject, owner: ProjectObject): ProjectObject[] {
  const list = project.objects[owner.buildConfigurationList ?? ''];
  return getObjects(project, list?.buildConfigurations);
}
