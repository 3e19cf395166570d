import { copyProject, copyProjectWithEdit } from '@/test/support/ios-project';

import { checkIdentifiers } from './check-identifiers';

it('accepts the project', () => {
  expect(checkIdentifiers(copyProject())).toEqual([]);
});

it.each([
  [
    'an unset variable',
    'ios/Quipbox.xcconfig',
    /^QUIPBOX_APP_GROUP.*/m,
    '',
    'does not set QUIPBOX_APP_GROUP',
  ],
  [
    'a URL that a comment truncates',
    'ios/Quipbox.xcconfig',
    '/$()/',
    '//',
    'QUIPBOX_CATALOG_URL must start with',
  ],
  [
    'a product that StoreKit lacks',
    'ios/Quipbox.xcconfig',
    /(?<=PRODUCT_ID = ).*/,
    'yearly',
    'productID yearly',
  ],
  [
    'a detached xcconfig',
    'ios/Quipbox.xcodeproj/project.pbxproj',
    /baseConfigurationReference = \w+ \/\* Quipbox.xcconfig.*/,
    '',
    'is not based on',
  ],
  [
    'a literal bundle id',
    'ios/Quipbox.xcodeproj/project.pbxproj',
    '$(QUIPBOX_BUNDLE_ID).share',
    'com.example.other',
    'must have the bundle id',
  ],
  [
    'a key that Info.plist lacks',
    'ios/Quipbox/Info.plist',
    'QuipboxTermsURL',
    'QuipboxTermsUrl',
    'modules reads QuipboxTermsURL',
  ],
])('reports %s', (_, path, pattern, replacement, expectedProblem) => {
  const rootDirectory = copyProjectWithEdit(path, pattern, replacement);

  expect(checkIdentifiers(rootDirectory)).toContainEqual(expect.stringContaining(expectedProblem));
});
