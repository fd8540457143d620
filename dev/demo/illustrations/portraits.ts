import { pickCyclically } from '../pick-cyclically';
import { CHARCOAL, HIGHLIGHT, roomPalettes, SHADOW } from './palettes';
import {
  CANVAS,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  renderJpeg,
} from './shapes';

const SKIN_COLORS = ['#E9B98F', '#8D5A3B', '#F5D0B0', '#C48A5E', '#A96F48'];
const HAIR_COLORS = ['#241D1B', '#4A2E20', '#241D1B', '#8A4B26', '#35261F', '#B9853F', '#241D1B'];

const PARTED_FRINGE = 'M-104 0Q-116-138 0-136Q116-138 104 0Q84-58 14-88Q-50-40-104 0Z';
const SHORT_FRINGE =
  'M-100-6Q-124-120-30-142Q60-166 98-98Q112-60 100-6Q88-66 58-78Q-10-56-70-76Q-90-56-100-6Z';

function drawCurls(color: string): string {
  return drawRepeated(9, (index) => {
    const angle = Math.PI * (1.06 + index * 0.11);
    return drawEllipse(Math.cos(angle) * 96, Math.sin(angle) * 98 - 20, 38, 38, color);
  });
}

// Each style gives the layer behind the head and the layer in front of it.
const hairStyles = {
  long: (color: string): [string, string] => [
    drawRect(-124, -132, 248, 340, color, 116),
    drawPath(PARTED_FRINGE, color),
  ],
  bob: (color: string): [string, string] => [
    drawRect(-126, -130, 252, 250, color, 100),
    drawPath(PARTED_FRINGE, color),
  ],
  bun: (color: string): [string, string] => [
    drawEllipse(0, -150, 50, 44, color),
    drawPath(PARTED_FRINGE, color),
  ],
  short: (color: string): [string, string] => ['', drawPath(SHORT_FRINGE, color)],
  curly: (color: string): [string, string] => ['', drawCurls(color)],
};
export type HairStyle = keyof typeof hairStyles;

const GLASSES = drawStroke(
  'M-12 2A29 27 0 1 0-12 3M12 2A29 27 0 1 1 12 3M-12 0Q0-8 12 0M-70-2L-96-8M70-2L96-8',
  CHARCOAL,
  5,
);

export function renderPortrait(hairStyle: HairStyle, variant: number): Promise<Buffer> {
  const palette = pickCyclically(roomPalettes, variant);
  const skinColor = pickCyclically(SKIN_COLORS, variant);
  const hairColor = pickCyclically(HAIR_COLORS, variant);
  const [backHair, frontHair] = hairStyles[hairStyle](hairColor);
  const figure = drawGroup(300, 290, [
    backHair,
    drawPath('M-220 440V290Q-214 178-60 156H60Q214 178 220 290V440Z', palette.fabric),
    drawPath('M-38 80H38V146L60 158Q0 236-60 158L-38 146Z', skinColor),
    drawPath('M-38 90H38V124Q0 152-38 124Z', SHADOW),
    drawRect(-112, -10, 224, 46, skinColor, 22),
    drawEllipse(0, 0, 98, 118, skinColor),
    frontHair,
    ...[-41, 41].map(
      (x) => drawEllipse(x, 4, 8, 10, CHARCOAL) + drawEllipse(x * 1.4, 46, 18, 11, '#E2574C2E'),
    ),
    drawStroke('M-58-26Q-42-36-26-28M58-26Q42-36 26-28', hairColor, 6),
    drawStroke('M-9 38Q0 45 9 38', '#00000040', 4),
    drawPath('M-30 62Q0 68 30 62Q24 88 0 88Q-24 88-30 62Z', '#FFFFFF'),
    variant % 3 === 2 ? GLASSES : '',
  ]);
  return renderJpeg(
    [
      drawRect(0, 0, CANVAS.width, CANVAS.height, palette.wall),
      drawEllipse(300, 320, 245, 245, HIGHLIGHT),
      figure,
    ],
    variant % 2 === 1,
  );
}
