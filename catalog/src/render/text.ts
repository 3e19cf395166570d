import type { Font, GlyphRun } from 'fontkit';

import type { Box } from '../types';
import type { Typeface } from './fonts';

export const TEXT_COLOR = '#15171C';

const OUTLINE_WIDTH_EM = 0.17;

export interface TextOptions {
  typeface: Typeface;
  /** The text shrinks from `maxFontSize` until it fits this box. */
  box: Box;
  maxFontSize: number;
  alignment?: 'left' | 'center';
}

function shapeText(text: string, font: Font, features: string[] = []): GlyphRun {
  const missingCharacter = [...text].find(
    character => !font.hasGlyphForCodePoint(character.codePointAt(0)!),
  );
  if (missingCharacter) {
    throw new Error(`Font ${font.fullName} has no glyph for "${missingCharacter}" in "${text}"`);
  }
  return font.layout(text, features);
}

function traceGlyphRun(run: GlyphRun, scale: number, x: number, baselineY: number): string {
  let glyphX = x;
  let pathData = '';
  run.glyphs.forEach((glyph, index) => {
    const { xOffset, xAdvance } = run.positions[index];
    pathData += glyph.path
      .transform(scale, 0, 0, -scale, glyphX + xOffset * scale, baselineY)
      .toSVG();
    glyphX += xAdvance * scale;
  });
  return pathData;
}

export interface TextPath {
  pathData: string;
  fontSize: number;
}

/** Converts `text` to glyph outlines, so that the output does not depend on installed fonts. */
export function traceText(text: string, options: TextOptions): TextPath {
  const { typeface, box, maxFontSize, alignment = 'center' } = options;
  const { font, lineHeight, centerHeight } = typeface;
  const runs = text.split('\n').map(line => shapeText(line, font, ['palt']));
  const widthEm = Math.max(...runs.map(run => run.advanceWidth)) / font.unitsPerEm;
  const heightEm = 1 + (runs.length - 1) * lineHeight;
  const fontSize = Math.min(maxFontSize, box.width / widthEm, box.height / heightEm);
  const scale = fontSize / font.unitsPerEm;

  const linePaths = runs.map((run, index) => {
    const indent = alignment === 'left' ? 0 : (box.width - run.advanceWidth * scale) / 2;
    const offsetEm = (index - (runs.length - 1) / 2) * lineHeight + centerHeight;
    return traceGlyphRun(run, scale, box.x + indent, box.y + box.height / 2 + offsetEm * fontSize);
  });
  return { pathData: linePaths.join(''), fontSize };
}

/** Sets each line of CJK `text` as a column, from right to left. */
export function traceVerticalText(text: string, options: TextOptions): TextPath {
  const { typeface, box, maxFontSize } = options;
  const { font, lineHeight, centerHeight } = typeface;
  const columns = text.split('\n').map(line => [...line]);
  const widthEm = 1 + (columns.length - 1) * lineHeight;
  const heightEm = Math.max(...columns.map(characters => characters.length));
  const fontSize = Math.min(maxFontSize, box.width / widthEm, box.height / heightEm);
  const top = box.y + (box.height - heightEm * fontSize) / 2;

  const characterPaths = columns.flatMap((characters, columnIndex) => {
    const offsetEm = ((columns.length - 1) / 2 - columnIndex) * lineHeight - 0.5;
    return characters.map((character, rowIndex) =>
      traceGlyphRun(
        shapeText(character, font, ['vert']),
        fontSize / font.unitsPerEm,
        box.x + box.width / 2 + offsetEm * fontSize,
        top + (rowIndex + 0.5 + centerHeight) * fontSize,
      ),
    );
  });
  return { pathData: characterPaths.join(''), fontSize };
}

export function drawPlainText({ pathData }: TextPath): string {
  return `<path d="${pathData}" fill="${TEXT_COLOR}"/>`;
}

export function drawOutlinedText({ pathData, fontSize }: TextPath): string {
  return `<path d="${pathData}" stroke="${TEXT_COLOR}" stroke-width="${fontSize * OUTLINE_WIDTH_EM}"
    stroke-linejoin="round"/><path d="${pathData}" fill="#FFF"/>`;
}
