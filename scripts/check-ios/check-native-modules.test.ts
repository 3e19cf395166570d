import { copyProject, copyProjectWithEdit } from '@/test/support/ios-project';

import { checkNativeModules } from './check-native-modules';

it('accepts the project', () => {
  expect(checkNativeModules(copyProject())).toEqual([]);
});

it.each([
  [
    'a renamed function',
    'modules/quipbox-store/ios/QuipboxStoreModule.swift',
    '"redeemCode"',
    '"redeem"',
    'only TypeScript has redeemCode/0',
  ],
  [
    'another parameter count',
    'modules/quipbox-store/index.ts',
    'redeemCode()',
    'redeemCode(code: string)',
    'only TypeScript has redeemCode/1',
  ],
  [
    'a renamed module',
    'modules/quipbox-store/ios/QuipboxStoreModule.swift',
    '"QuipboxStore"',
    '"Store"',
    'only Swift has module Store',
  ],
  [
    'a renamed event',
    'modules/quipbox-store/ios/QuipboxStoreModule.swift',
    '"onTransaction"',
    '"onUpdate"',
    'only Swift has event onUpdate',
  ],
  [
    'an undefined class',
    'modules/quipbox-store/ios/QuipboxStoreModule.swift',
    'class QuipboxStoreModule',
    'class StoreModule',
    'undefined class QuipboxStoreModule',
  ],
])('reports %s', (_, path, pattern, replacement, expectedProblem) => {
  const rootDirectory = copyProjectWithEdit(path, pattern, replacement);

  expect(checkNativeModules(rootDirectory)).toContainEqual(
    expect.stringContaining(expectedProblem),
  );
});
