import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { t } from '~/i18n';
import { dismiss, undo, useNotices, type Notice } from '~/stores/notices';
import { Announced } from '../ui/Announced';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { useColumn } from './measures';

function Snackbar({ notice }: { notice: Notice }) {
  return (
    <Announced
      role="alert"
      message={notice.message}
      className="flex-row items-center rounded-2xl bg-ink py-1 pl-4 pr-1"
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between">
        <Text tone="page" className="max-w-full py-2.5 pr-3">
          {notice.message}
        </Text>
        {notice.undos && (
          <Tappable className="justify-center pr-3" onPress={() => void undo(notice)}>
            <Text face="strong" tone="accent-on-ink">
              {notice.failure ? t('common.tryAgain') : t('common.undo')}
            </Text>
          </Tappable>
        )}
      </View>
      {notice.failure && (
        <Tappable
          aria-label={t('common.dismiss')}
          className="items-center justify-center"
          onPress={() => dismiss(notice)}
        >
          <Icon name="close" tone="page" />
        </Tappable>
      )}
    </Announced>
  );
}

/** Shown by whichever screen is in front, just above its dock. */
export function Snackbars() {
  const notices = useNotices((store) => store.notices);
  const { margin } = useColumn();
  if (!useIsFocused() || notices.length === 0) return null;
  return (
    <View className="absolute bottom-3 gap-2" style={{ left: margin, right: margin }}>
      {notices.map((notice) => (
        <Snackbar key={notice.topic} notice={notice} />
      ))}
    </View>
  );
}
