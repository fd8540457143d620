import { pickCyclically } from '../pick-cyclically';
import {
  CHARCOAL,
  DARK_LEAF,
  HIGHLIGHT,
  LAMPLIGHT,
  LEAF,
  LINEN,
  SHADOW,
  SKY,
  type RoomPalette,
} from './palettes';
import { drawEllipse, drawGroup, drawPath, drawRect, drawRepeated, drawStroke } from './shapes';

const PARK_VIEW = [
  drawPath('M0 140Q45 85 95 130T170 110V190H0Z', '#9CC79A'),
  drawPath('M0 165Q60 125 110 160T170 150V190H0Z', LEAF),
].join('');

const CITY_VIEW = drawRepeated(5, (index) => {
  const height = pickCyclically([70, 110, 55, 90, 45], index);
  return drawRect(index * 34, 190 - height, 34, height, index % 2 ? '#8FAFC6' : '#A7C3D6');
});

export function drawWindow(x: number, y: number, curtainColor: string, variant: number): string {
  return drawGroup(x, y, [
    drawRect(-9, -9, 188, 208, LINEN, 5),
    drawRect(0, 0, 170, 190, SKY),
    drawEllipse(122, 42, 18, 18, '#FFF3C9'),
    drawRect(22, 44, 50, 14, '#FFFFFF', 7),
    pickCyclically([PARK_VIEW, CITY_VIEW, PARK_VIEW], variant),
    drawStroke('M85 0V190M0 88H170', LINEN, 6),
    drawRect(-18, 195, 206, 10, LINEN, 4),
    drawPath('M-32-22H18Q14 100-14 150Q-2 200 0 240H-32Z', curtainColor),
    drawPath('M202-22H152Q156 100 184 150Q172 200 170 240H202Z', curtainColor),
    drawStroke('M-42-23H212', CHARCOAL, 5),
  ]);
}

export function drawPlant(x: number, y: number, potColor: string, scale: number): string {
  const leaves = drawRepeated(7, (index) => {
    const leaf = drawPath('M0 0Q-26-70 0-122Q26-70 0 0Z', index % 2 ? LEAF : DARK_LEAF);
    return `<g transform="translate(0 -40) rotate(${index * 17 - 51})">${leaf}</g>`;
  });
  return drawGroup(
    x,
    y,
    [drawEllipse(0, 0, 34, 7, SHADOW), leaves, drawPath('M-29-50H29L21 0H-21Z', potColor)],
    scale,
  );
}

export function drawPicture(x: number, y: number, palette: RoomPalette, variant: number): string {
  const artworks = [
    drawEllipse(50, 32, 11, 11, palette.accent) +
      drawPath('M12 88L32 48L46 70L54 60L68 88Z', palette.fabric),
    drawPath('M18 86V48A22 22 0 0 1 62 48V86Z', palette.accent) +
      drawEllipse(40, 66, 12, 12, LINEN),
    drawEllipse(34, 40, 18, 18, palette.fabric) + drawEllipse(48, 64, 16, 16, palette.accent),
  ];
  return drawGroup(x, y, [
    drawRect(3, 4, 80, 100, SHADOW, 3),
    drawRect(0, 0, 80, 100, palette.wood, 3),
    drawRect(5, 5, 70, 90, LINEN),
    pickCyclically(artworks, variant),
  ]);
}

export function drawShelf(x: number, y: number, palette: RoomPalette): string {
  const books = drawRepeated(6, (index) => {
    const height = pickCyclically([44, 36, 48, 40], index);
    const color = pickCyclically([palette.fabric, LINEN, palette.accent], index);
    return drawRect(12 + index * 13, -height, 11, height, color, 2);
  });
  return drawGroup(x, y, [
    books,
    drawPlant(135, 0, LINEN, 0.36),
    drawRect(0, 0, 170, 8, palette.wood, 3),
  ]);
}

export function drawPendantLamp(x: number, y: number, shadeColor: string): string {
  return drawGroup(x, y, [
    drawStroke(`M0 ${-y}V-30`, CHARCOAL, 3),
    drawEllipse(0, 6, 48, 48, '#FFE2A126'),
    drawEllipse(0, 2, 13, 13, LAMPLIGHT),
    drawPath('M-42 0A42 38 0 0 1 42 0Z', shadeColor),
  ]);
}

export function drawStringLights(): string {
  const bulbs = drawRepeated(11, (index) => {
    const progress = (index + 0.5) / 11;
    return drawEllipse(progress * 600, 28 + 160 * progress * (1 - progress), 6, 8, LAMPLIGHT);
  });
  return drawStroke('M0 20Q300 100 600 20', CHARCOAL, 2) + bulbs;
}

export function drawRug(color: string): string {
  return drawEllipse(300, 570, 250, 62, color) + drawEllipse(300, 570, 205, 46, HIGHLIGHT);
}
