import sharp from 'sharp';

import { drawColumnsLayout, drawRowsLayout } from '../layouts/multi-panel';
import {
  drawBarLayout,
  drawBubbleLayout,
  drawOutlinedLayout,
  drawVerticalLayout,
} from '../layouts/single-panel';
import type { Drawing, FrameContext, MemeSource } from '../types';
import { MOTIONS } from './motion';
import { rasterizeDrawing } from './rasterize';

const WEBP_OPTIONS = { quality: 86, smartSubsample: true };
const GIF_OPTIONS = { dither: 0.6, interFrameMaxError: 4 };
const ANIMATION_WIDTH = 400;
const FRAME_COUNT = 12;
const FRAME_DELAY_MS = 70;

function drawMeme(meme: MemeSource, subjectTransform: string): Promise<Drawing> {
  const context: FrameContext = { language: meme.language, subjectTransform };
  switch (meme.layout) {
    case 'outlined':
      return drawOutlinedLayout(meme, context);
    case 'bar':
      return drawBarLayout(meme, context);
    case 'bubble':
      return drawBubbleLayout(meme, context);
    case 'vertical':
      return drawVerticalLayout(meme, context);
    case 'rows':
      return drawRowsLayout(meme.panels, context);
    case 'columns':
      return drawColumnsLayout(meme.panels, context);
  }
}

/** Returns a static WebP, at the layout's own size unless `width` is given. */
export async function renderStaticMeme(meme: MemeSource, width?: number): Promise<Buffer> {
  const drawing = await drawMeme(meme, 'scale(1)');
  return rasterizeDrawing(drawing, width).removeAlpha().webp(WEBP_OPTIONS).toBuffer();
}

export async function renderMeme(meme: MemeSource): Promise<Buffer> {
  if (!meme.animation) {
    return renderStaticMeme(meme);
  }
  const { motion, format } = meme.animation;
  const frames: Buffer[] = [];
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
    const drawing = await drawMeme(meme, MOTIONS[motion]((2 * Math.PI * frameIndex) / FRAME_COUNT));
    frames.push(await rasterizeDrawing(drawing, ANIMATION_WIDTH).removeAlpha().png().toBuffer());
  }
  return sharp(frames, { join: { animated: true } })
    .toFormat(format, {
      ...(format === 'gif' ? GIF_OPTIONS : WEBP_OPTIONS),
      delay: frames.map(() => FRAME_DELAY_MS),
      loop: 0,
    })
    .toBuffer();
}
