import { rgb } from 'd3-color';
import { interpolateRgb } from 'd3-interpolate';
import type { Color, FoliageColor, Traits, WoodColor } from '../../catalogue/traits';

export const PAPER = '#f5eedc';
export const INK = '#1d1a14';
const SUNLIGHT = '#e9e68e';
const SHADOW = '#122e2e';
const WARM_SHADOW = '#2a1a16';
const GLARE = '#fffbee';

export const FOLIAGE: Record<FoliageColor, string> = {
  green: '#5c8a3e',
  dark: '#3d6b39',
  light: '#82a64c',
  'yellow-green': '#96a73f',
  'blue-green': '#4f7f62',
  'gray-green': '#809670',
  blue: '#7aa0a0',
  silver: '#a3b39c',
};

export const WOOD: Record<WoodColor, string> = {
  white: '#e9e4d6',
  'light-gray': '#b5b1a5',
  gray: '#8f8a7e',
  'dark-gray': '#5f5b55',
  'gray-brown': '#83735f',
  brown: '#7d5c3e',
  'dark-brown': '#533e2f',
  'red-brown': '#96583a',
  cinnamon: '#b9723f',
  orange: '#cd8443',
  tan: '#bf9c66',
  yellow: '#c7ad55',
  green: '#7c9a4c',
  red: '#a63d31',
  purple: '#6c4256',
};

/** Flowers, fruit and fall leaves. */
export const ACCENT: Record<Color, string> = {
  white: '#fdfbf3',
  cream: '#f3e6b4',
  yellow: '#e2b53c',
  'yellow-green': '#b4bb52',
  green: '#7a9e48',
  orange: '#dc7c30',
  red: '#b93a2c',
  wine: '#86353b',
  pink: '#eeb2bd',
  magenta: '#c4508c',
  lavender: '#b5a0d4',
  purple: '#6f4585',
  blue: '#5873a8',
  black: '#31263a',
  gray: '#a3a59e',
  tan: '#c6a269',
  brown: '#8a6038',
  'red-brown': '#9c5433',
};

export const twigColor = ({ bark }: Pick<Traits, 'bark'>): string => WOOD[bark.twig ?? bark.color];

export const mix = (from: string, to: string, share: number): string =>
  rgb(interpolateRgb(from, to)(share)).formatHex();

/** Foliage turns yellow in the sun and blue in the shade. */
export const sunlit = (color: string, share: number): string => mix(color, SUNLIGHT, share);
export const shaded = (color: string, share: number): string => mix(color, SHADOW, share);

/** Wood, fruit and petals keep their hue. */
export const lighter = (color: string, share: number): string => mix(color, GLARE, share);
export const darker = (color: string, share: number): string => mix(color, WARM_SHADOW, share);

/** The color of the outline around a fill. */
export const inked = (color: string): string => mix(color, INK, 0.64);
