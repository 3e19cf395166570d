import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const REPOSITORY_ROOT = join(__dirname, '../..');
const PROJECT_PATHS = [
  'ios/Quipbox',
  'ios/Quipbox.xcconfig',
  'ios/Quipbox.xcodeproj',
  'ios/ShareExtension',
  'modules',
  'src/assets',
];

const directories: string[] = [];

afterEach(() => {
  directories.splice(0).forEach(directory => fs.rmSync(directory, { recursive: true }));
});

/** Returns a temporary directory that holds `files`, by relative path. */
export function createProject(files: Record<string, string | Uint8Array> = {}): string {
  const rootDirectory = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'quipbox-ios-')));
  directories.push(rootDirectory);
  for (const [path, content] of Object.entries(files)) {
    fs.mkdirSync(dirname(join(rootDirectory, path)), { recursive: true });
    fs.writeFileSync(join(rootDirectory, path), content);
  }
  return rootDirectory;
}

/** Returns a temporary copy of the native sources. */
export function copyProject(): string {
  const rootDirectory = createProject();
  for (const path of PROJECT_PATHS) {
    fs.cpSync(join(REPOSITORY_ROOT, path), join(rootDirectory, path), { recursive: true });
  }
  return rootDirectory;
}

/** Returns a copy in which the first match of `pattern` in the file at `path` is replaced. */
export function copyProjectWithEdit(path: string, pattern: string | RegExp, text: string): string {
  const rootDirectory = copyProject();
  const source = fs.readFileSync(join(rootDirectory, path), 'utf8');
  fs.writeFileSync(join(rootDirectory, path), source.replace(pattern, text));
  return rootDirectory;
}
