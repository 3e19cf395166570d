import type { TagKey } from './memes/tags';
import type { MotionName } from './render/motion';
import type { PaletteName } from './render/background';

export type Language = 'en' | 'zhHant' | 'ja';

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

/** A secondary emoji. `x`, `y` (its centre) and `size` are fractions of the subject's side. */
export interface Accent {
  emoji: string;
  x: number;
  y: number;
  size: number;
  isBehind?: boolean;
}

/** An emoji on a coloured background. `emoji` is an icon name of the Fluent Emoji set. */
export interface Scene {
  emoji: string;
  palette: PaletteName;
  pattern?: 'rays' | 'dots';
  accents?: Accent[];
}

/** A scene and its caption, in which `\n` starts a line. */
export interface Panel extends Scene {
  text: string;
}

export interface OutlinedContent extends Panel {
  layout: 'outlined';
  topText?: string;
}

export interface SinglePanelContent extends Panel {
  layout: 'bar' | 'bubble' | 'vertical';
}

export interface MultiPanelContent {
  layout: 'rows' | 'columns';
  panels: Panel[];
}

export type MemeSource = (OutlinedContent | SinglePanelContent | MultiPanelContent) & {
  /** Saved memes refer to this value, so it never changes and is never reused. */
  id: `c_${string}`;
  /** A UTC date, as YYYY-MM-DD. */
  addedOn: string;
  language: Language;
  /** Two to four tags, the most descriptive first. */
  tags: [TagKey, TagKey, TagKey?, TagKey?];
  animation?: { motion: MotionName; format: 'gif' | 'webp' };
};

export interface FrameContext {
  language: Language;
  /** The SVG transform of the subject, whose centre is the origin and whose side is 1. */
  subjectTransform: string;
}

/** SVG elements and the size of their canvas. */
export interface Drawing extends Size {
  body: string;
}

export interface CatalogRecord {
  id: string;
  imageUrl: string;
  tags: Record<Language, string[]>;
  addedAt: string;
}
