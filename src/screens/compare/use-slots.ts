import { useQueries } from '@tanstack/react-query';
import { t } from '~/i18n';
import { SECTION_ON, type PlantPart } from '~/lib/pictures';
import type { Slide } from '~/navigation/routes';
import { describeError } from '~/stores/describe-error';
import { detailQuery } from '~/stores/queries';

export interface Slot extends Slide {
  /** What the species' account says of this part. */
  lines: string;
  loading: boolean;
}

/** For each species, its first photo of the part or else its drawing. */
export function useSlots(speciesIds: number[], part: PlantPart): Slot[] {
  const details = useQueries({ queries: speciesIds.map(detailQuery) });
  return speciesIds.map((speciesId, index) => {
    const { data, error, isPending = true } = details[index] ?? {};
    const lines = data === null ? t('species.unknownHint') : data?.account[SECTION_ON[part]];
    return {
      speciesId,
      picture: data?.pictures.find(({ type }) => type === part),
      lines: error ? describeError(error) : (lines ?? ''),
      loading: isPending,
    };
  });
}
