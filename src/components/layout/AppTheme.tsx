import type { ReactNode } from 'react';
import { useSettings } from '~/stores/settings';
import { ThemeProvider } from '~/theme/ThemeProvider';
import { TEXT_SCALES } from '~/theme/typography';

/** The theme at the user's text size. */
export function AppTheme({ children }: { children: ReactNode }) {
  const textSize = useSettings((settings) => settings.text_size);
  return <ThemeProvider textScale={TEXT_SCALES[textSize]}>{children}</ThemeProvider>;
}
