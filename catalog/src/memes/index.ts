import type { MemeSource } from '../types';
import { CHINESE_MEMES } from './chinese';
import { ENGLISH_OUTLINED_MEMES } from './english-outlined';
import { ENGLISH_PANEL_MEMES } from './english-panels';
import { JAPANESE_MEMES } from './japanese';

/** Every meme of the collection, newest first. */
export const MEMES: MemeSource[] = [
  ...ENGLISH_OUTLINED_MEMES,
  ...ENGLISH_PANEL_MEMES,
  ...CHINESE_MEMES,
  ...JAPANESE_MEMES,
].sort((first, second) => second.addedOn.localeCompare(first.addedOn));
