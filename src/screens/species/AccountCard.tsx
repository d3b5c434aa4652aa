import { View } from 'react-native';
import { useColumn } from '~/components/layout/measures';
import { Picture } from '~/components/species/Picture';
import { Card } from '~/components/ui/Card';
import { Heading } from '~/components/ui/Text';
import { t } from '~/i18n';
import { SECTION_ON } from '~/lib/pictures';
import type { SpeciesDetail } from '~/lib/species';
import { useTheme } from '~/theme/ThemeProvider';
import { Passage } from './Passage';

/** In a narrower card, a drawing beside the text would leave only a word or two to a line. */
const EMS_FOR_DRAWING = 18;

interface Props {
  section: keyof SpeciesDetail['account'];
  detail: SpeciesDetail;
}

export function AccountCard({ section, detail: { account, pictures } }: Props) {
  const { em } = useTheme();
  const roomy = useColumn().columnWidth >= em * EMS_FOR_DRAWING;
  const drawing = pictures.find(
    ({ kind, type }) => kind === 'drawing' && type !== 'other' && SECTION_ON[type] === section,
  );

  return (
    <Card className="flex-row gap-3 p-3.5">
      <View className="flex-1 gap-0.5">
        <Heading>{t(`species.sections.${section}`)}</Heading>
        <Passage text={account[section]} />
      </View>
      {drawing && roomy && (
        <View className="h-24 w-24 overflow-hidden rounded-xl bg-paper">
          <Picture file={drawing.file} />
        </View>
      )}
    </Card>
  );
}
