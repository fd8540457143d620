import type { ColorName } from './tokens';

export type Tone = 'neutral' | 'accent' | 'good' | 'note' | 'caution' | 'bad';

interface ToneStyle {
  /** Text and icon colour on the page or on the wash. */
  color: ColorName;
  washClass: string;
  solidClass: string;
}

export const tones: Record<Tone, ToneStyle> = {
  neutral: { color: 'foreground', washClass: 'bg-raised', solidClass: 'bg-foreground' },
  accent: { color: 'accent', washClass: 'bg-accent-wash', solidClass: 'bg-accent' },
  good: { color: 'good', washClass: 'bg-good-wash', solidClass: 'bg-good' },
  note: { color: 'note', washClass: 'bg-note-wash', solidClass: 'bg-note' },
  caution: { color: 'caution', washClass: 'bg-caution-wash', solidClass: 'bg-caution' },
  bad: { color: 'bad', washClass: 'bg-bad-wash', solidClass: 'bg-bad' },
};
