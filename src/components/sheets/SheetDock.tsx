import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColumn } from '../layout/measures';

/** The controls that stay at the foot of a tall sheet. */
export function SheetDock({ children }: { children: ReactNode }) {
  const { margin } = useColumn();
  return (
    <View
      className="gap-2 border-t border-line bg-card py-2.5"
      style={{ paddingHorizontal: margin }}
    >
      {children}
    </View>
  );
}
