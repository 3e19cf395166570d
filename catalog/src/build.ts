import { copyFile } from 'node:fs/promises';

import { writeAppIcon, writeAppImages } from './app-images';
import { writeCollection } from './collection';
import { MEMES } from './memes';

const PUBLIC_DIRECTORY = new URL('../public/', import.meta.url);
const APP_IMAGE_DIRECTORY = new URL('../../src/assets/images/', import.meta.url);
const APP_ICON_FILE = new URL(
  '../../ios/Quipbox/Images.xcassets/AppIcon.appiconset/app-icon.png',
  import.meta.url,
);
const LICENSE_FILE_NAME = 'fluent-emoji-license.txt';

await writeCollection(MEMES, PUBLIC_DIRECTORY);
await writeAppIcon(APP_ICON_FILE);
await writeAppImages(MEMES, APP_IMAGE_DIRECTORY);
await copyFile(
  new URL(LICENSE_FILE_NAME, PUBLIC_DIRECTORY),
  new URL(LICENSE_FILE_NAME, APP_IMAGE_DIRECTORY),
);
console.log(`Built ${MEMES.length} memes and the app's images.`);
