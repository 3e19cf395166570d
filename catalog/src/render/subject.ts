import { icons } from '@iconify-json/fluent-emoji';
import { getIconData, iconToHTML, iconToSVG } from '@iconify/utils';
import sharp from 'sharp';

import type { Accent, Box, FrameContext, Scene } from '../types';

// The emoji's SVG filters leave aliased edges, which downsampling removes.
const SUPERSAMPLED_SIZE = 1280;
const BITMAP_SIZE = 512;
const SUBJECT_SCALE = 0.92;

const SHADOW_FILTER = `<filter id="shadow" x="-20%" y="-20%" width="140%" height="140%">
  <feDropShadow dy="9" stdDeviation="10" flood-color="#2B1400" flood-opacity="0.24"/>
</filter>`;

const dataUrlsByEmoji = new Map<string, string>();

async function rasterizeEmoji(emoji: string): Promise<string> {
  const icon = getIconData(icons, emoji);
  if (!icon) {
    throw new Error(`Fluent Emoji has no icon named "${emoji}"`);
  }
  const { body, attributes } = iconToSVG(icon, { height: SUPERSAMPLED_SIZE });
  const supersampledPng = await sharp(Buffer.from(iconToHTML(body, attributes)))
    .png({ compressionLevel: 0 })
    .toBuffer();
  const png = await sharp(supersampledPng)
    .trim({ threshold: 40 })
    .resize(BITMAP_SIZE, BITMAP_SIZE, { fit: 'inside' })
    .png()
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

async function drawEmoji({ emoji, x, y, size }: Accent): Promise<string> {
  const dataUrl = dataUrlsByEmoji.get(emoji) ?? (await rasterizeEmoji(emoji));
  dataUrlsByEmoji.set(emoji, dataUrl);
  return `<image x="${x - size / 2}" y="${y - size / 2}" width="${size}" height="${size}"
    href="${dataUrl}"/>`;
}

async function drawAccents(accents: Accent[]): Promise<string> {
  return (await Promise.all(accents.map(drawEmoji))).join('');
}

/** Draws the scene's emoji in the largest centred square of `box`, with its accents around it. */
export async function drawSubject(
  { emoji, accents = [] }: Scene,
  box: Box,
  { subjectTransform }: FrameContext,
): Promise<string> {
  const side = Math.min(box.width, box.height) * SUBJECT_SCALE;
  const transform = `translate(${box.x + box.width / 2} ${box.y + box.height / 2}) scale(${side})`;
  return `${SHADOW_FILTER}<g filter="url(#shadow)"><g transform="${transform}">
    ${await drawAccents(accents.filter(accent => accent.isBehind))}
    <g transform="${subjectTransform}">${await drawEmoji({ emoji, x: 0, y: 0, size: 1 })}</g>
    ${await drawAccents(accents.filter(accent => !accent.isBehind))}
  </g></g>`;
}
