// Renders the PNG icons that the app config names from mobile/assets/logo.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import palette from '../mobile/src/theme/palette.json';

const assetDirectory = path.join(import.meta.dirname, '../mobile/assets');
const logo = await readFile(path.join(assetDirectory, 'logo.svg'));

const icons = [
  { fileName: 'icon.png', size: 1024, logoSize: 896, fill: palette.light.accent, radius: 0 },
  {
    fileName: 'splash-icon.png',
    size: 512,
    logoSize: 448,
    fill: palette.light.accent,
    radius: 144,
  },
  { fileName: 'adaptive-icon.png', size: 1024, logoSize: 640, fill: 'none', radius: 0 },
  { fileName: 'notification-icon.png', size: 96, logoSize: 96, fill: 'none', radius: 0 },
];

for (const { fileName, size, logoSize, fill, radius } of icons) {
  const background = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${radius}" fill="${fill}"/></svg>`;
  const foreground = await sharp(logo).resize(logoSize).png().toBuffer();
  await sharp(Buffer.from(background))
    .composite([{ input: foreground }])
    .png({ palette: true })
    .toFile(path.join(assetDirectory, fileName));
}
