import { copyProject, copyProjectWithEdit } from '@/test/support/ios-project';

import { checkPropertyLists } from './check-property-lists';

it('accepts the project', () => {
  expect(checkPropertyLists(copyProject())).toEqual([]);
});

it.each([
  [
    'another App Group',
    'ios/ShareExtension/ShareExtension.entitlements',
    '$(QUIPBOX_APP_GROUP)',
    'group.other',
    'application-groups must be',
  ],
  [
    'an activation predicate',
    'ios/ShareExtension/Info.plist',
    /(?<=ActivationRule<\/key>)[^]+?<\/dict>/,
    '<string>TRUEPREDICATE</string>',
    'NSExtension must be',
  ],
  [
    'tracking',
    'ios/Quipbox/PrivacyInfo.xcprivacy',
    '<false/>',
    '<true/>',
    'NSPrivacyTracking must be false',
  ],
  [
    'an undefined scene delegate',
    'ios/Quipbox/SceneDelegate.swift',
    'class SceneDelegate',
    'class Scene',
    'undefined class SceneDelegate',
  ],
])('reports %s', (_, path, pattern, replacement, expectedProblem) => {
  const rootDirectory = copyProjectWithEdit(path, pattern, replacement);

  expect(checkPropertyLists(rootDirectory)).toContainEqual(
    expect.stringContaining(expectedProblem),
  );
});

it('throws on malformed XML, and names the file', () => {
  const rootDirectory = copyProjectWithEdit('ios/Quipbox/Info.plist', '</array>', '');
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  expect(() => checkPropertyLists(rootDirectory)).toThrow('ios/Quipbox/Info.plist is not');
});
