import { clamp } from 'es-toolkit';
import { useTheme } from '~/theme/ThemeProvider';

export const GUTTER = 16;
export const GRID_GAP = 8;
/** Keeps lines short enough to read on a tablet. */
const READING_WIDTH = 680;

/** The width of a centered column of text or rows, and the margin on each side of it. */
export function useColumn() {
  const { width } = useTheme();
  const columnWidth = Math.min(width - 2 * GUTTER, READING_WIDTH);
  return { columnWidth, margin: (width - columnWidth) / 2 };
}

/** As many equal cells across as fit, within bounds. */
export function gridOf(width: number, narrowestCell: number, least: number, most: number) {
  const columns = clamp(Math.floor((width + GRID_GAP) / (narrowestCell + GRID_GAP)), least, most);
  return { columns, cellWidth: Math.floor((width + GRID_GAP) / columns - GRID_GAP) };
}
