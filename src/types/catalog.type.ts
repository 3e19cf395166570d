import type { Language } from './language.type';

/** A meme of the curated collection. */
export interface CuratedItem {
  id: string;
  /** Absolute. */
  imageUrl: string;
  /** Cleaned names, unique within a language, the most descriptive first. */
  tags: Record<Language, string[]>;
  /** Milliseconds since the epoch. */
  addedAt: number;
}
