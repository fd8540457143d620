import { CHARCOAL, HIGHLIGHT, LAMPLIGHT, LINEN, SHADOW, SKY, type RoomPalette } from './palettes';
import { drawEllipse, drawGroup, drawPath, drawRect, drawRepeated, drawStroke } from './shapes';

export function drawBed(x: number, y: number, palette: RoomPalette): string {
  return drawGroup(x, y, [
    drawEllipse(130, 232, 175, 14, SHADOW),
    drawRect(0, 0, 260, 120, palette.wood, 26),
    drawStroke('M-10 200V228M270 200V228', palette.wood, 12),
    drawPath('M8 72H252L284 160H-24Z', LINEN),
    drawRect(22, 38, 102, 54, '#FFFFFF', 18),
    drawRect(136, 38, 102, 54, '#FFFFFF', 18),
    drawRect(96, 58, 68, 44, palette.accent, 14),
    drawPath('M-6 110H266L288 166V198Q288 212 274 212H-14Q-28 212-28 198V166Z', palette.fabric),
    drawPath('M-6 110H266L274 130H-14Z', HIGHLIGHT),
    drawRect(-28, 168, 316, 44, SHADOW, 12),
  ]);
}

export function drawNightstand(x: number, y: number, palette: RoomPalette): string {
  return drawGroup(x, y, [
    drawStroke('M10 56L6 80M58 56L62 80', palette.wood, 6),
    drawRect(0, 0, 68, 60, palette.wood, 7),
    drawRect(7, 8, 54, 20, HIGHLIGHT, 3),
    drawEllipse(34, 18, 3, 3, LINEN),
    drawEllipse(34, -14, 12, 14, palette.accent),
    drawPath('M20-62H48L58-26H10Z', LAMPLIGHT),
  ]);
}

export function drawSofa(x: number, y: number, palette: RoomPalette): string {
  return drawGroup(x, y, [
    drawEllipse(165, 164, 190, 12, SHADOW),
    drawStroke('M30 135L24 160M300 135L306 160', palette.wood, 9),
    drawRect(14, 0, 302, 120, palette.fabric, 30),
    drawStroke('M165 10V80', SHADOW, 3),
    drawRect(44, 26, 62, 58, palette.accent, 14),
    drawRect(226, 26, 62, 58, LINEN, 14),
    drawRect(10, 80, 310, 60, palette.fabric, 14),
    drawRect(30, 80, 270, 28, HIGHLIGHT, 12),
    drawRect(-6, 52, 42, 88, palette.fabric, 18),
    drawRect(294, 52, 42, 88, palette.fabric, 18),
  ]);
}

export function drawRoundTable(x: number, y: number, palette: RoomPalette): string {
  return drawGroup(x, y, [
    drawStroke('M-52 8L-64 58M52 8L64 58M0 10V64', CHARCOAL, 6),
    drawEllipse(0, 6, 88, 20, palette.wood),
    drawEllipse(0, 0, 88, 20, LINEN),
    drawRect(-50, -10, 50, 10, palette.fabric, 2),
    drawRect(22, -20, 20, 22, palette.accent, 5),
  ]);
}

export function drawDesk(x: number, y: number, palette: RoomPalette): string {
  return drawGroup(x, y, [
    drawEllipse(160, 132, 185, 11, SHADOW),
    drawStroke('M20 10L10 128', palette.wood, 9),
    drawRect(222, 10, 88, 120, LINEN, 5),
    drawStroke('M254 36H278M254 72H278M254 108H278', palette.wood, 4),
    drawRect(0, 0, 320, 14, palette.wood, 5),
    drawRect(150, -64, 92, 60, CHARCOAL, 6),
    drawRect(156, -58, 80, 48, SKY, 2),
    drawRect(140, -6, 112, 6, '#B9B6B2', 3),
    drawStroke('M16-2H46M30-2L16-52L52-86', CHARCOAL, 5),
    drawPath('M44-96Q82-106 88-72L50-62Z', palette.accent),
    drawStroke('M96 90L84 164M152 90L164 164', CHARCOAL, 6),
    drawRect(82, 4, 84, 74, palette.fabric, 24),
    drawRect(74, 74, 100, 20, palette.fabric, 10),
  ]);
}

export function drawKitchenCounter(x: number, y: number, palette: RoomPalette): string {
  const doors = drawRepeated(
    3,
    (index) =>
      drawRect(8 + index * 88, 22, 80, 100, HIGHLIGHT, 5) +
      drawRect(34 + index * 88, 34, 28, 5, LINEN, 2),
  );
  return drawGroup(x, y, [
    drawRect(0, 10, 380, 124, palette.fabric),
    doors,
    drawRect(274, 10, 106, 124, '#DAD7D2'),
    drawRect(286, 52, 82, 62, CHARCOAL, 7),
    drawRepeated(4, (index) => drawEllipse(297 + index * 20, 30, 5, 5, CHARCOAL)),
    drawRect(-6, 0, 392, 13, LINEN, 4),
    drawStroke('M130-2V-38A15 15 0 0 1 160-38', '#8C8A87', 6),
    drawRect(298, -32, 56, 32, palette.accent, 8),
    drawStroke('M294-33H358M322-39H330', CHARCOAL, 5),
    drawRect(394, -130, 112, 266, LINEN, 14),
    drawStroke('M396-36H504M410-92V-56M410-16V30', '#BDB8B0', 4),
  ]);
}
