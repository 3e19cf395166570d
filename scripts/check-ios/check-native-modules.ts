import { dirname } from 'node:path';

import {
  findMatches,
  findMissing,
  listFiles,
  readJson,
  readSources,
  readText,
} from './project-files';

/** Returns `name/parameterCount` for each match of a name and a parameter list. */
function listSignatures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, name, parameters = '']) => {
    const labels = parameters.match(/(?:^|,)\s*\w+\??: /g) ?? [];
    return `${name}/${labels.length}`;
  });
}

function readSwiftInterface(swift: string): string[] {
  return [
    ...findMatches(swift, /\bName\("(\w+)"\)/g).map(name => `module ${name}`),
    ...findMatches(swift, /\bEvents\("(\w+)"\)/g).map(name => `event ${name}`),
    ...listSignatures(swift, /Function\("(\w+)"\) \{\s*(?:\(([^)]*)\))?/g),
  ];
}

function readTypeScriptInterface(typeScript: string): string[] {
  const [declaration = ''] = findMatches(typeScript, /^declare class ([^]+?)^\}/gm);
  return [
    ...findMatches(typeScript, /requireNativeModule<\w+>\(\s*'(\w+)'/g).map(
      name => `module ${name}`,
    ),
    ...findMatches(declaration, /\b(on[A-Z]\w+): \(/g).map(name => `event ${name}`),
    ...listSignatures(declaration, /^ {2}(\w+)\(([^)]*)\)/gm),
  ];
}

function checkModule(rootDirectory: string, configPath: string): string[] {
  const directory = dirname(configPath);
  const config = readJson<{ apple: { modules: string[] } }>(rootDirectory, configPath);
  const swift = readSources(rootDirectory, directory, /\.swift$/);
  const defined = readSwiftInterface(swift);
  const declared = readTypeScriptInterface(readText(rootDirectory, `${directory}/index.ts`));

  return [
    ...findMissing(config.apple.modules, findMatches(swift, /public class (\w+): Module/g)).map(
      name => `${configPath} names the undefined class ${name}`,
    ),
    ...findMissing(declared, defined).map(name => `${directory}: only TypeScript has ${name}`),
    ...findMissing(defined, declared).map(name => `${directory}: only Swift has ${name}`),
  ];
}

/** Module, event and function names, and parameter counts, must agree in Swift and TypeScript. */
export function checkNativeModules(rootDirectory: string): string[] {
  return listFiles(rootDirectory, 'modules', /expo-module\.config\.json$/).flatMap(configPath =>
    checkModule(rootDirectory, configPath),
  );
}
