import type { Drawing } from './types';

const SIZE = 1024;
const FACE_COLOR = '#0E4744';

const DEFINITIONS = `<defs>
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#2FA79D"/><stop offset="1" stop-color="#146964"/>
  </linearGradient>
  <linearGradient id="bubble" x2="0" y2="1">
    <stop offset="0.45" stop-color="#FFF"/><stop offset="1" stop-color="#DDF4F0"/>
  </linearGradient>
  <linearGradient id="box" x2="0" y2="1">
    <stop stop-color="#FFC43D"/><stop offset="1" stop-color="#FF9F2E"/>
  </linearGradient>
  <filter id="shadow" x="-20%" y="-20%" width="140%" height="150%">
    <feDropShadow dy="16" stdDeviation="18" flood-color="#05302D" flood-opacity="0.3"/>
  </filter>
  <clipPath id="mouth"><path d="M424 372H600q16 0 14 16a103 100 0 0 1-204 0q-2-16 14-16Z"/></clipPath>
</defs>`;

const BOX_INTERIOR = `<path d="M270 668L316 590H708L754 668Z" fill="#C96F16" stroke="#C96F16"
  stroke-width="28" stroke-linejoin="round"/>`;

const BOX_FRONT = `<path d="M256 664H768V820a68 68 0 0 1-68 68H324a68 68 0 0 1-68-68Z" fill="url(#box)"/>
  <path d="M258 664L310 588L214 562L140 636ZM766 664L714 588L810 562L884 636Z" fill="#FFD970"
    stroke="#FFD970" stroke-width="24" stroke-linejoin="round"/>
  <rect x="432" y="738" width="160" height="52" rx="26" fill="#C96F16"/>`;

const BUBBLE = `<g transform="translate(512 350) rotate(-6) scale(1.02) translate(-512 -356)">
  <path d="M420 136H604a172 172 0 0 1 172 172V368a172 172 0 0 1-172 172H574L446 632q-30 20-28-14
    l2-78A172 172 0 0 1 248 368V308a172 172 0 0 1 172-172Z" fill="url(#bubble)"/>
  <g transform="translate(0 -16)">
    <path d="M364 312a44 46 0 0 1 88 0M652 270l-72 30l72 24" fill="none" stroke="${FACE_COLOR}"
      stroke-width="34" stroke-linecap="round" stroke-linejoin="round"/>
    <g clip-path="url(#mouth)">
      <rect x="400" y="360" width="224" height="140" fill="${FACE_COLOR}"/>
      <ellipse cx="512" cy="474" rx="66" ry="46" fill="#FF6B8B"/>
    </g>
  </g>
</g>`;

const MARK = BOX_INTERIOR + BUBBLE + BOX_FRONT;

/** A laughing speech bubble that rises from an open box, on a transparent background. */
export const APP_MARK: Drawing = { width: SIZE, height: SIZE, body: DEFINITIONS + MARK };

export const APP_ICON: Drawing = {
  ...APP_MARK,
  body: `${DEFINITIONS}<rect width="100%" height="100%" fill="url(#background)"/>
    <g filter="url(#shadow)">${MARK}</g>`,
};
