/** Pictures sit on the same paper by day and by night. */
const fixed = {
  paper: '#F5EEDC',
  'on-paper': '#4A5653',
  label: '#FFFFFF',
  scrim: '#0F151499',
  pin: '#0B7377',
  'pin-selected': '#B4451F',
};

const light = {
  ...fixed,
  page: '#F7F8F7',
  card: '#FFFFFF',
  line: '#E1E5E4',
  ink: '#17211F',
  muted: '#55625F',
  accent: '#0B7377',
  tint: '#E0F1F0',
  'on-accent': '#FFFFFF',
  'accent-on-ink': '#7FDAD8',
  range: '#7CC4C2',
  warning: '#7A4A00',
  'warning-tint': '#FCF0D5',
  danger: '#A8261B',
  'danger-tint': '#FBE7E4',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...fixed,
  page: '#0F1514',
  card: '#1A2221',
  line: '#2C3735',
  ink: '#EEF2F1',
  muted: '#A5B2AF',
  accent: '#56C7C6',
  tint: '#153736',
  'on-accent': '#062423',
  'accent-on-ink': '#09666A',
  range: '#2B7776',
  warning: '#F2C572',
  'warning-tint': '#3A2E14',
  danger: '#FFA69B',
  'danger-tint': '#421D19',
};

export const PALETTES = { light, dark };
