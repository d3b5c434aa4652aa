import { Callout } from '~/components/ui/Callout';
import { t } from '~/i18n';
import { CAUTIONS, type SpeciesDetail } from '~/lib/species';

export function Cautions({ caution }: Pick<SpeciesDetail, 'caution'>) {
  return CAUTIONS.map((kind) => {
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
