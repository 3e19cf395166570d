export { generateImage, hashBytes, readFixture } from '@/test/support/images';

export { expect, test } from './fixtures';
export type { Preview } from './preview';
export { defineScreenState } from './screen-state';
export { getButton, openFirstMeme, openSettingsRow, openTagEditor } from './screens';
