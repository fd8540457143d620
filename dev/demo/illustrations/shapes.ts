import sharp from 'sharp';

/** Every illustration is drawn on this canvas. */
export const CANVAS = { width: 600, height: 720 };

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawPath(data: string, fill: string): string {
  return `<path d="${data}" fill="${fill}"/>`;
}

export function drawStroke(data: string, color: string, width: number): string {
  return `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function drawGroup(x: number, y: number, parts: string[], scale = 1): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`;
}

export function drawRepeated(count: number, drawPart: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawPart(index)).join('');
}

export function renderJpeg(parts: string[], isMirrored: boolean): Promise<Buffer> {
  const { width, height } = CANVAS;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 1.6}" height="${height * 1.6}"
    viewBox="0 0 ${width} ${height}">${parts.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flop(isMirrored).jpeg({ quality: 90 }).toBuffer();
}
