import { copyProject, copyProjectWithEdit } from '@/test/support/ios-project';

import { checkStrings } from './check-strings';

it('accepts the project', () => {
  expect(checkStrings(copyProject())).toEqual([]);
});

it.each([
  [
    'an absent usage string',
    'ios/Quipbox/Info.plist',
    'NSCameraUsageDescription',
    'Other',
    'lacks NSCameraUsageDescription',
  ],
  ['an absent translation', 'ios/Quipbox/InfoPlist.xcstrings', '"ja"', '"ko"', 'has no ja text'],
  [
    'an unknown key',
    'ios/ShareExtension/Views/SheetHeader.swift',
    '"cancel"',
    '"abort"',
    'abort has no en text',
  ],
  [
    'an error without a message',
    'ios/ShareExtension/Model/ShareError.swift',
    'case fileEmpty',
    'case fileLocked',
    'error.fileLocked has no',
  ],
  [
    'unequal format specifiers',
    'ios/ShareExtension/Localizable.xcstrings',
    '%lld',
    '%@',
    'format specifiers of image differ',
  ],
])('reports %s', (_, path, pattern, replacement, expectedProblem) => {
  const rootDirectory = copyProjectWithEdit(path, pattern, replacement);

  expect(checkStrings(rootDirectory)).toContainEqual(expect.stringContaining(expectedProblem));
});
