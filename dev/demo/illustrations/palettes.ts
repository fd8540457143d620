export interface RoomPalette {
  wall: string;
  floor: string;
  wood: string;
  fabric: string;
  accent: string;
}

export const roomPalettes: RoomPalette[] = [
  { wall: '#F3DFC8', floor: '#C99566', wood: '#8A5A3B', fabric: '#D9643A', accent: '#2F6F68' },
  { wall: '#C9DACB', floor: '#D8B48A', wood: '#94683F', fabric: '#3F7360', accent: '#E8A33D' },
  { wall: '#2F4B63', floor: '#B9865A', wood: '#D2A273', fabric: '#E2A83E', accent: '#E07856' },
  { wall: '#F2D3CB', floor: '#DDBB94', wood: '#A06F4C', fabric: '#3C5A85', accent: '#D4573F' },
  { wall: '#EDE9E0', floor: '#A9774F', wood: '#5D4433', fabric: '#6E8F5A', accent: '#C9542F' },
  { wall: '#C8724F', floor: '#E0C19B', wood: '#6F4A32', fabric: '#28555C', accent: '#F0C05A' },
  { wall: '#CFDDEB', floor: '#C7A37C', wood: '#8E6A4A', fabric: '#E08F6B', accent: '#34507A' },
  { wall: '#F1D58A', floor: '#B57F55', wood: '#74503A', fabric: '#41698C', accent: '#C8553D' },
  { wall: '#3D5C50', floor: '#CDA070', wood: '#A87549', fabric: '#E3A79A', accent: '#E9C46A' },
  { wall: '#DDD3E6', floor: '#D3B08A', wood: '#8D6748', fabric: '#6B5591', accent: '#EDA94B' },
  { wall: '#E6E1D6', floor: '#8F6B50', wood: '#C39B6E', fabric: '#B5483A', accent: '#355C6B' },
];

export const LINEN = '#FDF9F2';
export const CHARCOAL = '#33302E';
export const SHADOW = '#00000018';
export const HIGHLIGHT = '#FFFFFF30';
export const SKY = '#BFE1F2';
export const LEAF = '#4C8A5B';
export const DARK_LEAF = '#2F6B49';
export const LAMPLIGHT = '#FFE2A1';
