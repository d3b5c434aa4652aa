import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface Sheet {
  title: string;
  content: ReactNode;
  /** Takes the screen's height, for content that scrolls by itself. */
  tall?: boolean;
}

export const useSheet = create<{ sheet: Sheet | null }>(() => ({ sheet: null }));

/** Replaces any open sheet: iOS cannot present one modal over another. */
export function openSheet(sheet: Sheet): void {
  Keyboard.dismiss();
  useSheet.setState({ sheet });
}

export const closeSheet = (): void => useSheet.setState({ sheet: null });
