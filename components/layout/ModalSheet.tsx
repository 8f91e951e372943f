import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { AutoFocusView } from '@/components/ui/AutoFocusView';
import { IconButton } from '@/components/ui/IconButton';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { SPACING } from '@/lib/theme';

import { useSheetStyles } from './useSheetStyles';

interface ModalSheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Rendered above the navigator, so hooks that need the screen's route belong in the caller. */
  children: ReactNode;
}

/** A bottom sheet over the whole screen. It hides while another screen is on top of its own. */
export function ModalSheet({
  isOpen,
  title,
  subtitle,
  onClose,
  children,
}: ModalSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheetStyles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const isVisible = useIsFocused() && isOpen;

  useEffect(() => {
    if (isVisible) sheetRef.current?.present();
    else if (isPresented.current) sheetRef.current?.dismiss();
    isPresented.current = isVisible;
  }, [isVisible]);

  useHardwareBack(isVisible, onClose);

  function handleDismiss(): void {
    const wasDismissedByReader = isPresented.current;
    isPresented.current = false;
    if (wasDismissedByReader) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      topInset={insets.top + SPACING.md}
      backdropComponent={Backdrop}
      backgroundStyle={sheetStyles.background}
      handleIndicatorStyle={sheetStyles.handleIndicator}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        aria-modal={isVisible}
        onAccessibilityEscape={onClose}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: insets.bottom + SPACING.lg,
        }}
      >
        {/* A dismissed sheet stays mounted until its animation ends. */}
        <View aria-hidden={!isVisible}>
          <View style={styles.header}>
            <AutoFocusView style={styles.titles}>
              <AppText role="heading" variant="detailTitle">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="detail" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </AutoFocusView>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.sm },
  titles: { flex: 1 },
});
