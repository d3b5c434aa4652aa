import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Header } from '~/components/layout/Header';
import { Screen } from '~/components/layout/Screen';
import { ScrollBody } from '~/components/layout/ScrollBody';
import { useNameOf, useTitleFace } from '~/components/species/Names';
import { EmptyState, ErrorState } from '~/components/ui/EmptyState';
import { t } from '~/i18n';
import { ACCOUNT_SECTIONS, type Species, type SpeciesDetail } from '~/lib/species';
import type { ScreenProps } from '~/navigation/routes';
import { useCatalogue } from '~/stores/app';
import { detailQuery } from '~/stores/queries';
import { AccountCard } from './AccountCard';
import { Carousel } from './Carousel';
import { Cautions } from './Cautions';
import { NoteCard } from './NoteCard';
import { RangeCard } from './RangeCard';
import { SimilarCard } from './SimilarCard';
import { SpeciesActions } from './SpeciesActions';
import { SpeciesTitle } from './SpeciesTitle';
import { OtherNamesCard, TermsCard } from './WordCards';

/** How far the page scrolls before its title has gone and the header shows the name instead. */
const TITLE_DEPTH = 48;

function Account({ species, detail }: { species: Species; detail: SpeciesDetail }) {
  return (
    <>
      <Cautions kinds={['touch', 'poison']} caution={detail.caution} />
      <Carousel species={species} pictures={detail.pictures} />
      <AccountCard section="look_for" detail={detail} />
      <Cautions kinds={['irritant', 'animals']} caution={detail.caution} />
      <SimilarCard species={species} similar={detail.similar} />
      {ACCOUNT_SECTIONS.map((section) => (
        <AccountCard key={section} section={section} detail={detail} />
      ))}
      <RangeCard species={species} />
      <NoteCard speciesId={species.id} />
      <OtherNamesCard species={species} />
      <TermsCard detail={detail} />
    </>
  );
}

export function SpeciesScreen({ route }: ScreenProps<'Species'>) {
  const { id } = route.params;
  const species = useCatalogue().species.get(id);
  const name = useNameOf()(id);
  const { data: detail, error, refetch } = useQuery(detailQuery(id));
  const titleFace = useTitleFace();
  const [scrolled, setScrolled] = useState(false);

  return (
    <Screen
      header={<Header exit="back" title={scrolled ? name : undefined} nameFace={titleFace} />}
      dock={species && <SpeciesActions speciesId={id} />}
    >
      {!species ? (
        <EmptyState icon="help" title={name} hint={t('species.unknownHint')} />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <ScrollBody
          testID="account"
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > TITLE_DEPTH)}
        >
          <SpeciesTitle species={species} />
          {detail && <Account species={species} detail={detail} />}
        </ScrollBody>
      )}
    </Screen>
  );
}
