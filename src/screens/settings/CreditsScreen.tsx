import { Header } from '~/components/layout/Header';
import { Screen } from '~/components/layout/Screen';
import { ScrollBody } from '~/components/layout/ScrollBody';
import { TitledCard } from '~/components/ui/Card';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';

export function CreditsScreen() {
  return (
    <Screen header={<Header title={t('settings.credits')} exit="back" withinSettings />}>
      <ScrollBody tabIndex={0}>
        {t('credits', { returnObjects: true }).map(({ title, text }) => (
          <TitledCard key={title} title={title}>
            <Text>{text}</Text>
          </TitledCard>
        ))}
      </ScrollBody>
    </Screen>
  );
}
