import { drawBackground } from '../render/background';
import { BODY_TYPEFACES } from '../render/fonts';
import { drawSubject } from '../render/subject';
import { drawPlainText, TEXT_COLOR, type TextPath, traceText } from '../render/text';
import type { Box, Drawing, FrameContext, Panel, Size } from '../types';

const ROW: Size = { width: 640, height: 320 };
const ROW_SCENE_WIDTH = 290;
// Two columns are wider than 4:3, so the app's square tiles show them whole instead of cropping.
const COLUMN: Size = { width: 410, height: 600 };
const COLUMN_CAPTION_HEIGHT = 180;
const PADDING = 28;

interface PanelBoxes {
  sceneBox: Box;
  captionBox: Box;
}

function insetBox({ x, y, width, height }: Box): Box {
  return {
    x: x + PADDING,
    y: y + PADDING,
    width: width - 2 * PADDING,
    height: height - 2 * PADDING,
  };
}

/** Draws the panels with one font size: the largest at which every caption fits. */
async function drawPanels(panels: (Panel & PanelBoxes)[], context: FrameContext): Promise<string> {
  const typeface = BODY_TYPEFACES[context.language];
  const traceCaption = (panel: Panel & PanelBoxes, maxFontSize: number): TextPath =>
    traceText(panel.text, { typeface, box: insetBox(panel.captionBox), maxFontSize });
  const fontSize = Math.min(...panels.map(panel => traceCaption(panel, 68).fontSize));

  const panelElements = await Promise.all(
    panels.map(
      async panel =>
        drawBackground(panel, panel.sceneBox) +
        (await drawSubject(panel, insetBox(panel.sceneBox), context)) +
        drawPlainText(traceCaption(panel, fontSize)),
    ),
  );
  return `<rect width="100%" height="100%" fill="#FFF"/>${panelElements.join('')}`;
}

function drawDividers(pathData: string[]): string {
  return `<path d="${pathData.join('')}" stroke="${TEXT_COLOR}" stroke-width="6"/>`;
}

/** Stacked panels, each with its caption on the right. */
export async function drawRowsLayout(panels: Panel[], context: FrameContext): Promise<Drawing> {
  const { height } = ROW;
  const rows = panels.map((panel, index) => {
    const y = index * height;
    return {
      ...panel,
      sceneBox: { x: 0, y, width: ROW_SCENE_WIDTH, height },
      captionBox: { x: ROW_SCENE_WIDTH, y, width: ROW.width - ROW_SCENE_WIDTH, height },
    };
  });
  const dividers = rows.slice(1).map(row => `M0 ${row.sceneBox.y}H${ROW.width}`);
  return {
    width: ROW.width,
    height: height * panels.length,
    body: (await drawPanels(rows, context)) + drawDividers(dividers),
  };
}

/** Side-by-side panels, each with its caption on top. */
export async function drawColumnsLayout(panels: Panel[], context: FrameContext): Promise<Drawing> {
  const { width, height } = COLUMN;
  const columns = panels.map((panel, index) => {
    const x = index * width;
    return {
      ...panel,
      sceneBox: { x, y: COLUMN_CAPTION_HEIGHT, width, height: height - COLUMN_CAPTION_HEIGHT },
      captionBox: { x, y: 0, width, height: COLUMN_CAPTION_HEIGHT },
    };
  });
  const dividers = columns.slice(1).map(column => `M${column.sceneBox.x} 0V${height}`);
  return {
    width: width * panels.length,
    height,
    body: (await drawPanels(columns, context)) + drawDividers(dividers),
  };
}
