import { copyProject, copyProjectWithEdit } from '@/test/support/ios-project';

import { checkXcodeProject } from './check-xcode-project';

it('accepts the project', () => {
  expect(checkXcodeProject(copyProject())).toEqual([]);
});

it.each([
  [
    'a dangling reference',
    'ios/Quipbox.xcodeproj/project.pbxproj',
    /fileRef = \w+/,
    `fileRef = ${'A'.repeat(24)}`,
    'undefined object AAAA',
  ],
  [
    'an absent file',
    'ios/Quipbox.xcodeproj/project.pbxproj',
    'path = Inbox.swift',
    'path = Outbox.swift',
    'absent file ios/ShareExtension/Inbox/Outbox.swift',
  ],
  [
    'a source in no target',
    'ios/Quipbox.xcodeproj/project.pbxproj',
    /\w+ \/\* Inbox.swift in Sources \*\/,/,
    '',
    'Inbox.swift is in no build phase',
  ],
  [
    'an extension that is not embedded',
    'ios/Quipbox.xcodeproj/project.pbxproj',
    /\w+ \/\* Embed Foundation Extensions \*\/,/,
    '',
    'does not embed',
  ],
])('reports %s', (_, path, pattern, replacement, expectedProblem) => {
  const rootDirectory = copyProjectWithEdit(path, pattern, replacement);

  expect(checkXcodeProject(rootDirectory)).toContainEqual(expect.stringContaining(expectedProblem));
});

it('throws on a syntax error', () => {
  const rootDirectory = copyProjectWithEdit(
    'ios/Quipbox.xcodeproj/project.pbxproj',
    'objects = {',
    'objects = {{',
  );

  expect(() => checkXcodeProject(rootDirectory)).toThrow('line 7');
});
