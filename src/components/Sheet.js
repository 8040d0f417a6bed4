import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../hooks/useServices';
import { colors, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { TextInputContext } from './TextField';

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

function useAndroidBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

function OpenSheet({ title, onClose, isSwipeDisabled = false, testID, children }) {
  const { t } = useTranslation();
  const { components } = useServices();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef(null);
  const isMountedRef = useRef(false);
  const navigation = useNavigation();
  useAndroidBackButton(onClose);

  // A sheet is drawn above the navigator, so it would cover the screen that a notification opens.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // The modal also reports the dismissal that follows its own unmounting.
  function handleDismiss() {
    if (isMountedRef.current) onClose();
  }

  function renderBackdrop(props) {
    return (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.7}
        pressBehavior={isSwipeDisabled ? 'none' : 'close'}
        accessibilityLabel={t('common.closeSheet')}
        accessibilityHint=""
      />
    );
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!isSwipeDisabled}
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - spacing.xl}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          testID={testID}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <Row justify="space-between" style={styles.titleRow}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} tone="secondary" label={t('common.close')} onPress={onClose} />
          </Row>
          <TextInputContext value={{ Input: components.SheetTextInput }}>
            {children}
          </TextInputContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet as tall as its scrolling content. The children mount each time it opens. Set
 * `isSwipeDisabled` while it holds unsaved input: only its close and back buttons then call `onClose`.
 */
export function Sheet({ isOpen, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  handle: {
    width: 40,
    height: spacing.xs,
    marginTop: spacing.sm,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.fieldBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  title: { paddingVertical: spacing.sm },
  titleRow: { marginRight: -spacing.sm },
});
