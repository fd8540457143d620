import { pickCyclically } from '../pick-cyclically';
import {
  drawPendantLamp,
  drawPicture,
  drawPlant,
  drawRug,
  drawShelf,
  drawStringLights,
  drawWindow,
} from './decor';
import {
  drawBed,
  drawDesk,
  drawKitchenCounter,
  drawNightstand,
  drawRoundTable,
  drawSofa,
} from './furniture';
import { HIGHLIGHT, LINEN, roomPalettes, SHADOW, type RoomPalette } from './palettes';
import { CANVAS, drawPath, drawRect, drawRepeated, drawStroke, renderJpeg } from './shapes';

const FLOOR_Y = 460;

function drawWallAndFloor(palette: RoomPalette, variant: number): string[] {
  const wallFinishes = [
    drawRect(0, 340, CANVAS.width, 120, HIGHLIGHT),
    drawRepeated(15, (index) => drawRect(index * 40, 0, 18, FLOOR_Y, '#FFFFFF14')),
    drawPath('M120 460V250A150 150 0 0 1 420 250V460Z', '#FFFFFF22'),
  ];
  return [
    drawRect(0, 0, CANVAS.width, FLOOR_Y, palette.wall),
    pickCyclically(wallFinishes, variant),
    drawRect(0, FLOOR_Y, CANVAS.width, CANVAS.height - FLOOR_Y, palette.floor),
    drawRepeated(11, (index) =>
      drawStroke(`M${index * 60} ${FLOOR_Y}L${index * 120 - 300} 720`, SHADOW, 2),
    ),
    drawRect(0, FLOOR_Y - 12, CANVAS.width, 14, LINEN),
  ];
}

function drawBedroom(palette: RoomPalette, variant: number): string[] {
  const wallDecor = [
    drawPicture(110, 175, palette, variant) + drawPicture(206, 150, palette, variant + 1),
    drawShelf(115, 255, palette),
    drawPicture(160, 110, palette, variant) + drawShelf(115, 285, palette),
  ];
  return [
    drawWindow(350, 115, palette.accent, variant),
    variant % 4 < 2 ? drawStringLights() : drawPendantLamp(270, 85, palette.fabric),
    pickCyclically(wallDecor, Math.floor(variant / 2)),
    drawRug(palette.accent),
    drawNightstand(400, 405, palette),
    drawBed(115, 325, palette),
    drawPlant(535, 520, LINEN, 1),
  ];
}

function drawLivingRoom(palette: RoomPalette, variant: number): string[] {
  return [
    drawWindow(215, 105, LINEN, variant),
    drawPicture(78, 170, palette, variant),
    drawPendantLamp(485, 190, palette.accent),
    drawRug(palette.accent),
    drawPlant(70, 495, palette.accent, 1.05),
    drawNightstand(485, 410, palette),
    drawSofa(135, 335, palette),
    drawRoundTable(300, 530, palette),
  ];
}

function drawKitchen(palette: RoomPalette, variant: number): string[] {
  return [
    drawWindow(85, 85, LINEN, variant),
    drawShelf(310, 185, palette),
    drawPendantLamp(370, 75, palette.accent),
    drawKitchenCounter(45, 360, palette),
    drawRug(palette.accent),
    drawRoundTable(300, 535, palette),
  ];
}

function drawStudy(palette: RoomPalette, variant: number): string[] {
  return [
    drawWindow(95, 95, palette.fabric, variant),
    drawShelf(335, 165, palette),
    drawShelf(355, 255, palette),
    drawRug(palette.accent),
    drawDesk(140, 385, palette),
    drawPlant(525, 515, palette.fabric, 1.05),
  ];
}

const scenes = {
  bedroom: drawBedroom,
  livingRoom: drawLivingRoom,
  kitchen: drawKitchen,
  study: drawStudy,
};
export type RoomScene = keyof typeof scenes;

/** Pictures with the same `variant` share a palette, so they look like one home. */
export function renderRoom(scene: RoomScene, variant: number): Promise<Buffer> {
  const palette = pickCyclically(roomPalettes, variant);
  const parts = [...drawWallAndFloor(palette, variant), ...scenes[scene](palette, variant)];
  return renderJpeg(parts, variant % 2 === 1);
}
