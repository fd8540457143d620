import type { ColorName } from '@/theme/tokens';

interface Shape {
  /** SVG path data on a 200 × 160 canvas. */
  path: string;
  fill?: ColorName;
  /** Defaults to the foreground colour. */
  stroke?: ColorName;
}

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function drawBox(x: number, y: number, width: number, height: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius}${arc} ${radius} ${radius}`,
    `V${y + height - radius}${arc} ${-radius} ${radius}`,
    `H${x + radius}${arc} ${-radius} ${-radius}`,
    `V${y + radius}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

const cloud: Shape = {
  path: 'M64 108a22 22 0 0 1-2-44 34 34 0 0 1 65-7 26 26 0 0 1 9 51Z',
  fill: 'page',
};

const illustrationShapes = {
  home: [
    { path: 'M60 76 100 44l40 32v54H60Z', fill: 'page' },
    { path: 'M46 74 100 30l54 44-8 10-46-37-46 37Z', fill: 'accent' },
    { path: 'M74 130v-26a11 11 0 0 1 22 0v26Z', fill: 'accent' },
    { path: `${drawBox(107, 92, 22, 22, 4)}M118 92v22M107 103h22`, fill: 'caution-wash' },
    { path: drawCircle(160, 108, 11), fill: 'good-wash' },
    { path: 'M160 110v20M32 130h142' },
  ],
  search: [
    { path: 'M116 108l10-10 27 26a7 7 0 0 1-10 10Z', fill: 'accent' },
    { path: drawCircle(92, 72, 42), fill: 'page' },
    { path: 'M72 70 92 52l20 18v22H98V80H86v12H72Z', fill: 'accent' },
  ],
  people: [
    { path: 'M96 128v-8a30 30 0 0 1 60 0v8Z', fill: 'page' },
    { path: `${drawCircle(126, 64, 18)}M120 69q6 5 12 0`, fill: 'caution-wash' },
    { path: 'M42 128v-8a34 34 0 0 1 68 0v8Z', fill: 'accent' },
    { path: `${drawCircle(76, 56, 21)}M69 62q7 6 14 0`, fill: 'page' },
  ],
  chat: [
    {
      path: 'M104 70h40a16 16 0 0 1 16 16v48l-18-14h-38a16 16 0 0 1-16-16V86a16 16 0 0 1 16-16Z',
      fill: 'accent',
    },
    {
      path: 'M58 34h52a16 16 0 0 1 16 16v24a16 16 0 0 1-16 16H62l-20 16V50a16 16 0 0 1 16-16Z',
      fill: 'page',
    },
    { path: 'M62 55h44M62 70h26' },
    { path: 'M112 105h1M125 105h1M138 105h1', stroke: 'on-accent' },
  ],
  heart: [
    { path: 'M72 38 50 44q-10 3-8 13l16 62q3 10 13 8l20-5Z', fill: 'caution-wash' },
    { path: drawBox(70, 26, 80, 108, 14), fill: 'page' },
    { path: 'M110 90 91 71a12 12 0 0 1 19-15 12 12 0 0 1 19 15Z', fill: 'accent' },
    { path: 'M86 106h48M86 118h26' },
  ],
  calendar: [
    { path: drawBox(50, 38, 100, 92, 14), fill: 'page' },
    { path: 'M50 66V52a14 14 0 0 1 14-14h72a14 14 0 0 1 14 14v14Z', fill: 'accent' },
    { path: drawBox(84, 78, 54, 16, 8), fill: 'caution-wash' },
    { path: 'M76 28v18M124 28v18M66 86h4M66 111h4M88 111h4M110 111h4M130 111h4' },
  ],
  wallet: [
    { path: 'M62 58 122 30l13 28Z', fill: 'good-wash' },
    { path: drawBox(46, 56, 104, 74, 14), fill: 'page' },
    { path: drawBox(116, 79, 42, 28, 10), fill: 'accent' },
    { path: drawCircle(131, 93, 2), stroke: 'on-accent' },
    { path: 'M62 114h24' },
  ],
  bell: [
    { path: drawCircle(100, 120, 13), fill: 'caution-wash' },
    { path: 'M56 116q12-14 12-46a32 32 0 0 1 64 0q0 32 12 46ZM100 38V28', fill: 'page' },
    { path: drawCircle(130, 50, 13), fill: 'accent' },
  ],
  shield: [
    { path: 'M100 24q20 14 44 16v38q0 40-44 60-44-20-44-60V40q24-2 44-16Z', fill: 'page' },
    { path: drawCircle(100, 78, 25), fill: 'accent' },
    { path: 'm89 79 8 8 15-17', stroke: 'on-accent' },
  ],
  offline: [
    cloud,
    { path: drawCircle(100, 108, 22), fill: 'caution-wash' },
    { path: 'm92 100 16 16m0-16-16 16' },
  ],
  error: [
    cloud,
    { path: drawCircle(100, 108, 22), fill: 'accent' },
    { path: 'M100 97v13m0 8v1', stroke: 'on-accent' },
  ],
} satisfies Record<string, Shape[]>;

export type IllustrationName = keyof typeof illustrationShapes;

export function getIllustrationShapes(name: IllustrationName): Shape[] {
  return illustrationShapes[name];
}
