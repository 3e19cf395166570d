import { drawBackground } from '../render/background';
import { BODY_TYPEFACES, DISPLAY_TYPEFACES } from '../render/fonts';
import { drawSubject } from '../render/subject';
import {
  drawOutlinedText,
  drawPlainText,
  TEXT_COLOR,
  traceText,
  traceVerticalText,
} from '../render/text';
import type { Box, Drawing, FrameContext, OutlinedContent, Panel } from '../types';

const CANVAS: Box = { x: 0, y: 0, width: 640, height: 640 };

const BUBBLE_PATH = `M96 32H544a60 60 0 0 1 60 60V164a60 60 0 0 1-60 60H186q2 36 28 60
  q-70-6-98-60H96a60 60 0 0 1-60-60V92a60 60 0 0 1 60-60Z`;

function createDrawing(layers: string[]): Drawing {
  return { width: CANVAS.width, height: CANVAS.height, body: layers.join('') };
}

/** An outlined caption under the subject, and optionally another above it. */
export async function drawOutlinedLayout(
  content: OutlinedContent,
  context: FrameContext,
): Promise<Drawing> {
  const { topText, text } = content;
  const drawCaption = (caption: string, y: number, height: number): string =>
    drawOutlinedText(
      traceText(caption, {
        typeface: DISPLAY_TYPEFACES[context.language],
        box: { x: 36, y, width: 568, height },
        maxFontSize: height,
      }),
    );

  const layers = topText
    ? [
        await drawSubject(content, { ...CANVAS, y: 134, height: 372 }, context),
        drawCaption(topText, 26, 98),
        drawCaption(text, 516, 98),
      ]
    : [
        await drawSubject(content, { ...CANVAS, y: 44, height: 420 }, context),
        drawCaption(text, 480, 124),
      ];
  return createDrawing([drawBackground(content, CANVAS), ...layers]);
}

/** A white caption bar above the scene. */
export async function drawBarLayout(panel: Panel, context: FrameContext): Promise<Drawing> {
  const barHeight = panel.text.includes('\n') ? 196 : 140;
  const sceneBox = { ...CANVAS, y: barHeight, height: CANVAS.height - barHeight };
  const caption = traceText(panel.text, {
    typeface: BODY_TYPEFACES[context.language],
    box: { x: 36, y: 28, width: 568, height: barHeight - 56 },
    maxFontSize: 64,
    alignment: 'left',
  });
  return createDrawing([
    `<rect width="${CANVAS.width}" height="${barHeight}" fill="#FFF"/>`,
    drawBackground(panel, sceneBox),
    await drawSubject(
      panel,
      { ...sceneBox, y: sceneBox.y + 30, height: sceneBox.height - 60 },
      context,
    ),
    drawPlainText(caption),
  ]);
}

/** A speech bubble above the subject. */
export async function drawBubbleLayout(panel: Panel, context: FrameContext): Promise<Drawing> {
  const caption = traceText(panel.text, {
    typeface: BODY_TYPEFACES[context.language],
    box: { x: 72, y: 56, width: 496, height: 144 },
    maxFontSize: 100,
  });
  return createDrawing([
    drawBackground(panel, CANVAS),
    await drawSubject(panel, { x: 196, y: 250, width: 370, height: 370 }, context),
    `<path d="${BUBBLE_PATH}" fill="#FFF" stroke="${TEXT_COLOR}" stroke-width="7"
      stroke-linejoin="round"/>`,
    drawPlainText(caption),
  ]);
}

/** Vertical CJK text to the right of the subject. */
export async function drawVerticalLayout(panel: Panel, context: FrameContext): Promise<Drawing> {
  const textWidth = panel.text.includes('\n') ? 204 : 150;
  const textBox = { x: CANVAS.width - textWidth - 34, y: 40, width: textWidth, height: 560 };
  const caption = traceVerticalText(panel.text, {
    typeface: DISPLAY_TYPEFACES[context.language],
    box: textBox,
    maxFontSize: 136,
  });
  return createDrawing([
    drawBackground(panel, CANVAS),
    await drawSubject(panel, { x: 22, y: 20, width: textBox.x - 34, height: 620 }, context),
    drawOutlinedText(caption),
  ]);
}
