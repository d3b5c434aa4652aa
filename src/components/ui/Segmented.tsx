import { formatCount } from '~/i18n';
import { ChoiceGroup } from './ChoiceGroup';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ChoiceProps<Value extends string> {
  /** Names the whole control for screen readers. */
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  chosen: string | undefined;
  onChoose: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  values,
  labelOf,
  countOf,
  chosen,
  onChoose,
}: ChoiceProps<Value> & { countOf?: (value: Value) => number }) {
  return (
    <ChoiceGroup aria-label={label} className="flex-row flex-wrap rounded-[26px] bg-line p-0.5">
      {values.map((value) => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          className={`grow items-center justify-center rounded-3xl px-2 ${value === chosen ? 'bg-card' : 'bg-line'}`}
        >
          <Text face="strong" tone={value === chosen ? 'accent' : 'muted'}>
            {labelOf(value)}
          </Text>
          {countOf && (
            <Text tone="muted" className="-mt-1 pb-0.5">
              {formatCount(countOf(value))}
            </Text>
          )}
        </Tappable>
      ))}
    </ChoiceGroup>
  );
}
