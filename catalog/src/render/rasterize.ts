import sharp, { type Sharp } from 'sharp';

import type { Drawing } from '../types';

export function rasterizeDrawing({ width, height, body }: Drawing, outputWidth = width): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;
  return sharp(Buffer.from(svg)).resize(outputWidth);
}
