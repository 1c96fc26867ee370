/** One hue in its three uses. `text` is readable on the ground, on cards and on `wash`. */
export interface Tone {
  fill: string;
  text: string;
  wash: string;
}

/** Calm is sage, soon is honey (the main action, and what is due within a week), alarm is red. */
export type ToneName = 'calm' | 'soon' | 'alarm' | 'quiet';

export interface Colors extends Record<ToneName, Tone> {
  ground: string;
  card: string;
  hairline: string;
  text: string;
  muted: string;
  onSoon: string;
  /** A toast, which stands out by taking the other scheme's colours. */
  inverse: { ground: string; text: string; action: string; alarm: string };
  knob: string;
  scrim: string;
  shadow: string;
}

export const lightColors: Colors = {
  ground: '#FAFAF8',
  card: '#FFFFFF',
  hairline: '#E6E6E1',
  text: '#2C2C28',
  muted: '#66665F',
  calm: { fill: '#4BAE8A', text: '#1F6B4F', wash: '#D6F0E6' },
  soon: { fill: '#F5A623', text: '#855200', wash: '#FEEFC3' },
  alarm: { fill: '#E0442A', text: '#B32D17', wash: '#FCE4DF' },
  quiet: { fill: '#B9B9B1', text: '#66665F', wash: '#EFEFEB' },
  onSoon: '#2C2C28',
  inverse: { ground: '#2C2C28', text: '#FAFAF8', action: '#8FDABD', alarm: '#FF9C8A' },
  knob: '#FFFFFF',
  scrim: 'rgba(17, 21, 18, 0.45)',
  shadow: 'rgba(44, 44, 40, 0.14)',
};

export const darkColors: Colors = {
  ground: '#111512',
  card: '#191F1B',
  hairline: '#2D3A34',
  text: '#FAFAF8',
  muted: '#B7BDB7',
  calm: { fill: '#4BAE8A', text: '#8FDABD', wash: '#203B31' },
  soon: { fill: '#F5A623', text: '#FFCB70', wash: '#4D3714' },
  alarm: { fill: '#E0442A', text: '#FF9C8A', wash: '#47201A' },
  quiet: { fill: '#55625B', text: '#B7BDB7', wash: '#242D28' },
  onSoon: '#2C2C28',
  inverse: { ground: '#EFEFEB', text: '#2C2C28', action: '#1F6B4F', alarm: '#B32D17' },
  knob: '#FAFAF8',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** The colours offered for categories. They mark dots only, never text. */
export const CATEGORY_COLORS = [
  { name: 'Sage', value: '#4BAE8A' },
  { name: 'Iris', value: '#6B78D6' },
  { name: 'Clay', value: '#DD8347' },
  { name: 'Lake', value: '#3D96C2' },
  { name: 'Rose', value: '#C85F98' },
  { name: 'Olive', value: '#7C943A' },
  { name: 'Plum', value: '#9866C7' },
  { name: 'Gold', value: '#C9A227' },
  { name: 'Brick', value: '#C75B4E' },
  { name: 'Slate', value: '#77848F' },
] as const;
