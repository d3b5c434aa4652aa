import { countBy } from 'es-toolkit';
import { t } from '~/i18n';
import { useCatalogue } from '~/stores/app';
import { liftState } from '~/stores/key';
import { changeSetting, useSortedSpecies } from '~/stores/settings';
import { openSheet } from '~/stores/sheet';
import { OptionList } from '../sheets/OptionList';
import { Chip } from '../ui/Button';

export const useStateName = (code: string | null): string =>
  useCatalogue().states.get(code ?? '')?.name ?? t('states.all');

function StateOptions({ chosen }: { chosen: string | null }) {
  const { states } = useCatalogue();
  const species = useSortedSpecies();
  const counts = countBy(
    species.flatMap((one) => one.states),
    (code) => code,
  );
  const option = (value: string | null, label: string, count = 0) => ({
    value,
    label,
    detail: t('species.count', { count }),
  });

  return (
    <OptionList
      options={[
        option(null, t('states.all'), species.length),
        ...[...states.values()].map(({ code, name }) => option(code, name, counts[code])),
      ]}
      chosen={chosen}
      onChoose={(code) => {
        changeSetting('default_state', code);
        liftState(false);
      }}
    />
  );
}

export const pickState = (chosen: string | null): void =>
  openSheet({ title: t('states.choose'), content: <StateOptions chosen={chosen} /> });

export function StateChip({ state }: { state: string | null }) {
  const name = useStateName(state);
  return (
    <Chip
      look="tinted"
      icon="location"
      endIcon="chevron-down"
      label={name}
      aria-label={t('states.chip', { name })}
      onPress={() => pickState(state)}
    />
  );
}
