import { closeSheet } from '~/stores/sheet';
import { RowCard } from '../ui/Card';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { OptionRow } from '../ui/Row';

interface Props<Value> {
  options: { value: Value; label: string; detail?: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** A sheet's list of choices. Choosing closes the sheet. */
export function OptionList<Value extends string | null>({
  options,
  chosen,
  onChoose,
}: Props<Value>) {
  return (
    <ChoiceGroup>
      <RowCard>
        {options.map(({ value, label, detail }) => (
          <OptionRow
            key={String(value)}
            label={label}
            value={detail}
            chosen={value === chosen}
            onPress={() => {
              closeSheet();
              onChoose(value);
            }}
          />
        ))}
      </RowCard>
    </ChoiceGroup>
  );
}
