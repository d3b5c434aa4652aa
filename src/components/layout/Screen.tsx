import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumn } from './measures';
import { Snackbars } from './Snackbars';

interface Props {
  header: ReactNode;
  /** Controls that stay under the thumb, and above the keyboard. */
  dock?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, dock, children }: Props) {
  const insets = useSafeAreaInsets();
  const { margin } = useColumn();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const homeBar = aboveTabs ? 0 : insets.bottom;

  return (
    <View className="flex-1 bg-page">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-homeBar}
        style={{ flex: 1, paddingTop: insets.top }}
      >
        {header}
        <View className="flex-1">
          {children}
          <Snackbars />
        </View>
        <View
          className={dock || aboveTabs ? 'border-t border-line bg-card' : 'bg-page'}
          style={{ paddingBottom: homeBar, paddingHorizontal: margin }}
        >
          {dock && <View className={`gap-2 pt-2.5 ${aboveTabs ? 'pb-1' : 'pb-2.5'}`}>{dock}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
