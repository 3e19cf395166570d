import { copyProject, copyProjectWithEdit } from '@/test/support/ios-project';

import { checkExtensionConstants } from './check-extension-constants';

it('accepts the project', () => {
  expect(checkExtensionConstants(copyProject())).toEqual([]);
});

it.each([
  ['another limit', 'ios/ShareExtension/Model/Limits.swift', '= 32', '= 320', 'maxTagLength = 32'],
  [
    'another format version',
    'ios/ShareExtension/Inbox/InboxFormat.swift',
    /version = \d+/,
    'version = 0',
    'static let version',
  ],
  [
    'another colour',
    'ios/ShareExtension/Views/Theme.swift',
    /0x\w+/,
    '0xFF0000',
    'Theme.primary differs',
  ],
])('reports %s', (_, path, pattern, replacement, expectedProblem) => {
  const rootDirectory = copyProjectWithEdit(path, pattern, replacement);

  expect(checkExtensionConstants(rootDirectory)).toContainEqual(
    expect.stringContaining(expectedProblem),
  );
});
