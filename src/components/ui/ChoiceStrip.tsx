import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '~/theme/ThemeProvider';
import { Chip } from './Button';
import { ChoiceGroup } from './ChoiceGroup';
import type { ChoiceProps } from './Segmented';

type StripProps<Value extends string> = Pick<ChoiceProps<Value>, 'label' | 'values' | 'chosen'> & {
  renderChoice: (value: Value) => ReactNode;
  className?: string;
};

/** A sideways-scrolling row of choices that keeps the chosen one in view. */
export function ChoiceStrip<Value extends string>({
  label,
  values,
  chosen,
  renderChoice,
  className = '',
}: StripProps<Value>) {
  const { width } = useTheme();
  const strip = useRef<ScrollView>(null);
  const [widths, setWidths] = useState<Record<string, number>>({});

  const before = values.slice(0, Math.max(0, values.indexOf(chosen as Value)));
  const middle = before.reduce(
    (sum, value) => sum + (widths[value] ?? 0),
    (widths[chosen ?? ''] ?? 0) / 2,
  );
  useEffect(() => {
    // Not animated: a strip in motion would swallow the next tap.
    strip.current?.scrollTo({ x: Math.max(0, middle - width / 2), animated: false });
  }, [middle, width]);

  return (
    <View>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <ChoiceGroup aria-label={label} className="flex-row px-3">
          {values.map((value) => (
            <View
              key={value}
              className={className}
              onLayout={({ nativeEvent: { layout } }) =>
                setWidths((known) => ({ ...known, [value]: layout.width }))
              }
            >
              {renderChoice(value)}
            </View>
          ))}
        </ChoiceGroup>
      </ScrollView>
    </View>
  );
}

export function PillTabs<Value extends string>({
  labelOf,
  onChoose,
  ...strip
}: ChoiceProps<Value>) {
  return (
    <ChoiceStrip
      {...strip}
      className="px-1"
      renderChoice={(value) => (
        <Chip
          role="radio"
          aria-checked={value === strip.chosen}
          look={value === strip.chosen ? 'primary' : 'outlined'}
          label={labelOf(value)}
          onPress={() => onChoose(value)}
        />
      )}
    />
  );
}
