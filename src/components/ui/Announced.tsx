import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

/** Content that a screen reader speaks when it changes. iOS has no live regions, and is told outright. */
export function Announced({ message, ...rest }: ViewProps & { message: string }) {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (Platform.OS !== 'ios' || screen?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, screen]);
  // Android would otherwise flatten this view away, and its live region with it.
  return <View aria-live="polite" collapsable={false} {...rest} />;
}
