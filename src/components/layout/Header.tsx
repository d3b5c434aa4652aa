import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '~/i18n';
import { useTheme } from '~/theme/ThemeProvider';
import type { Face } from '~/theme/typography';
import { FittedHeading } from '../ui/FittedHeading';
import { IconButton } from '../ui/IconButton';
import { GUTTER } from './measures';

const BUTTON_ROOM = 52;

interface Props {
  title?: string;
  /** For a species' name, which the page below has already given. */
  nameFace?: Face;
  /** How a stacked screen is left. A tab has none, and a larger title. */
  exit?: 'back' | 'close';
  withinSettings?: boolean;
  /** Controls beside the title. They drop below it when the line is full. */
  children?: ReactNode;
}

export function Header({ title, nameFace, exit, withinSettings, children }: Props) {
  const navigation = useNavigation();
  const { width } = useTheme();
  const buttons = exit && !withinSettings ? 2 : 1;
  return (
    <View className="flex-row items-start gap-2 px-4 py-2.5">
      {exit && (
        <IconButton
          icon={exit === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${exit}`)}
          onPress={() => navigation.goBack()}
        />
      )}
      <View className="min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-1">
        {title && (
          <FittedHeading
            size={exit ? 'heading' : 'title'}
            face={nameFace ?? 'book-strong'}
            optional={nameFace !== undefined}
            room={width - 2 * GUTTER - buttons * BUTTON_ROOM}
          >
            {title}
          </FittedHeading>
        )}
        {children && <View className="max-w-full flex-row items-center gap-2">{children}</View>}
      </View>
      {!withinSettings && (
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
}
