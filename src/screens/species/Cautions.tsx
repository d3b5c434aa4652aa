import { Callout } from '~/components/ui/Callout';
import { t } from '~/i18n';
import type { Caution, SpeciesDetail } from '~/lib/species';

export function Cautions({
  kinds,
  caution,
}: { kinds: Caution[] } & Pick<SpeciesDetail, 'caution'>) {
  return kinds.map((kind) => {
    const message = caution[kind];
    const tone = kind === 'touch' ? 'danger' : 'warning';
    return (
      message && (
        <Callout
          key={kind}
          tone={tone}
          icon="warning"
          title={t(`species.caution.${kind}`)}
          message={message}
        />
      )
    );
  });
}
