import { INBOX_FORMAT } from '@/src/libs/inbox-format';
import {
  MAX_IMAGE_BYTE_COUNT,
  MAX_IMAGE_PIXEL_COUNT,
  MAX_IMAGES_PER_TRANSFER,
  MAX_TAG_LENGTH,
  MAX_TAGS_PER_MEME,
} from '@/src/libs/limits';
import { type ColorToken, THEME_COLORS } from '@/src/theme/colors';

import { EXTENSION_DIRECTORY, readText } from './project-files';

const LIMITS = {
  maxImageByteCount: MAX_IMAGE_BYTE_COUNT,
  maxImagePixelCount: MAX_IMAGE_PIXEL_COUNT,
  maxImagesPerTransfer: MAX_IMAGES_PER_TRANSFER,
  maxTagLength: MAX_TAG_LENGTH,
  maxTagsPerMeme: MAX_TAGS_PER_MEME,
};

function checkConstants(rootDirectory: string, path: string, expected: object): string[] {
  // Swift writes 1000 as 1_000.
  const swift = readText(rootDirectory, `${EXTENSION_DIRECTORY}/${path}`).replace(/_(?=\d)/g, '');
  return Object.entries(expected)
    .map(([name, value]) => `static let ${name} = ${JSON.stringify(value)}`)
    .filter(declaration => !swift.includes(`${declaration}\n`))
    .map(declaration => `${path} must declare: ${declaration}`);
}

function checkColors(rootDirectory: string): string[] {
  const swift = readText(rootDirectory, `${EXTENSION_DIRECTORY}/Views/Theme.swift`);
  const declarations = swift.matchAll(/let (\w+) = createColor\(light: 0x(\w+), dark: 0x(\w+)\)/g);

  return [...declarations].flatMap(([, name, light, dark]) => {
    const token = name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`) as ColorToken;
    const isEqual =
      THEME_COLORS.light[token] === `#${light}` && THEME_COLORS.dark[token] === `#${dark}`;
    return isEqual ? [] : `Theme.${name} differs from the colour token ${token}`;
  });
}

/** The extension runs no JavaScript, so it repeats these values in Swift. */
export function checkExtensionConstants(rootDirectory: string): string[] {
  return [
    ...checkConstants(rootDirectory, 'Model/Limits.swift', LIMITS),
    ...checkConstants(rootDirectory, 'Inbox/InboxFormat.swift', INBOX_FORMAT),
    ...checkColors(rootDirectory),
  ];
}
