import sharp from 'sharp';

import { copyProject, copyProjectWithEdit } from '@/test/support/ios-project';

import { checkAssets } from './check-assets';

it('accepts the project', async () => {
  expect(await checkAssets(copyProject())).toEqual([]);
});

it.each([
  [
    'an unregistered font',
    'ios/Quipbox/Info.plist',
    '<string>Figtree-Bold.ttf</string>',
    '',
    'lacks Figtree-Bold.ttf',
  ],
  [
    'a font in no build phase',
    'ios/Quipbox.xcodeproj/project.pbxproj',
    /\w+ \/\* Figtree-Medium.ttf in Resources \*\/,/,
    '',
    'does not copy Figtree-Medium.ttf',
  ],
])('reports %s', async (_, path, pattern, replacement, expectedProblem) => {
  const rootDirectory = copyProjectWithEdit(path, pattern, replacement);

  expect(await checkAssets(rootDirectory)).toContainEqual(expect.stringContaining(expectedProblem));
});

it('reports an icon with an alpha channel', async () => {
  const rootDirectory = copyProject();
  await sharp({ create: { width: 1024, height: 1024, channels: 4, background: 'teal' } }).toFile(
    `${rootDirectory}/ios/Quipbox/Images.xcassets/AppIcon.appiconset/app-icon.png`,
  );

  expect(await checkAssets(rootDirectory)).toEqual([expect.stringContaining('no alpha channel')]);
});
