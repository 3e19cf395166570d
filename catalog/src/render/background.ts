import type { Box, Scene } from '../types';

const PALETTES = {
  amber: ['#FFD76A', '#FF9F43'],
  aqua: ['#A5F3F0', '#38BDD8'],
  blue: ['#8FD3FF', '#4A8BFF'],
  coffee: ['#C9A47C', '#73513A'],
  coral: ['#FF9A70', '#EC4655'],
  green: ['#B9E77C', '#3FC380'],
  ice: ['#D9F2FF', '#84CDEE'],
  indigo: ['#7D83F7', '#3F3D9E'],
  lavender: ['#EFE2FF', '#C7A4FF'],
  lemon: ['#FFEDA6', '#FFD43B'],
  mint: ['#C8EFDC', '#86D3B2'],
  night: ['#5F6199', '#2A2B52'],
  orchid: ['#F7A8D3', '#A855F7'],
  peach: ['#FFE2B8', '#F7A55C'],
  pink: ['#FFC6D9', '#FF7BAC'],
  slate: ['#DDE3EE', '#A2AFC4'],
  teal: ['#6FE7B7', '#12A5A5'],
} as const;

export type PaletteName = keyof typeof PALETTES;

const RAY_COUNT = 14;
const DOT_SPACING = 56;

function drawRays({ width, height }: Box): string {
  const radius = Math.hypot(width, height);
  const ray = `M0 0L${radius} 0L${radius} ${radius * Math.tan(Math.PI / RAY_COUNT)}Z`;
  return Array.from({ length: RAY_COUNT }, (_, index) => {
    const transform = `translate(${width / 2} ${height / 2}) rotate(${(360 * index) / RAY_COUNT})`;
    return `<path d="${ray}" transform="${transform}" fill="#FFF" opacity="0.17"/>`;
  }).join('');
}

function drawDots(): string {
  return `<pattern id="dots" width="${DOT_SPACING}" height="${DOT_SPACING}"
      patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
      <circle cx="${DOT_SPACING / 2}" cy="${DOT_SPACING / 2}" r="9" fill="#FFF" opacity="0.25"/>
    </pattern>
    <rect width="100%" height="100%" fill="url(#dots)"/>`;
}

export function drawBackground({ palette, pattern }: Scene, box: Box): string {
  const [startColor, endColor] = PALETTES[palette];
  return `<svg x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}">
    <linearGradient id="${palette}" x1="0.3" y1="0" x2="0.7" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#${palette})"/>
    ${pattern === 'rays' ? drawRays(box) : ''}
    ${pattern === 'dots' ? drawDots() : ''}
  </svg>`;
}
