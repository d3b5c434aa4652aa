import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '~/i18n';
import { closeSheet, useSheet } from '~/stores/sheet';
import { AppTheme } from '../layout/AppTheme';
import { GUTTER, useColumn } from '../layout/measures';
import { IconButton } from '../ui/IconButton';
import { Heading } from '../ui/Text';

/** The app's one modal. Android's back button closes it before it leaves any screen. */
export function SheetHost() {
  const sheet = useSheet((store) => store.sheet);
  const insets = useSafeAreaInsets();
  const { margin } = useColumn();
  if (!sheet) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={sheet.title}
      onRequestClose={closeSheet}
    >
      <AppTheme>
        <View className="absolute inset-0 bg-scrim" />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1, justifyContent: 'flex-end' }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            className={sheet.tall ? '' : 'grow'}
            style={{ height: insets.top + 2 * GUTTER }}
            onPress={closeSheet}
          />
          <View
            key={sheet.title}
            onAccessibilityEscape={closeSheet}
            className={`shrink overflow-hidden rounded-t-3xl border-t border-line bg-page ${sheet.tall ? 'flex-1' : ''}`}
            style={{ paddingBottom: insets.bottom }}
          >
            <View
              className="flex-row items-center gap-2 py-3"
              style={{ paddingHorizontal: margin }}
            >
              <Heading className="flex-1">{sheet.title}</Heading>
              <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
            </View>
            {sheet.tall ? (
              sheet.content
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                  gap: 10,
                  paddingHorizontal: margin,
                  paddingBottom: GUTTER,
                }}
              >
                {sheet.content}
              </ScrollView>
            )}
          </View>
        </KeyboardAvoidingView>
      </AppTheme>
    </Modal>
  );
}
