import { View, type ViewProps } from 'react-native';

/** Groups choices for screen readers. A view that may be flattened away would lose its role. */
export function ChoiceGroup(props: ViewProps) {
  return <View role="radiogroup" collapsable={false} {...props} />;
}
