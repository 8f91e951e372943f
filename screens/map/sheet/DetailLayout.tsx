import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AutoFocusView } from '@/components/ui/AutoFocusView';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/lib/theme';

import type { SheetMeasurer } from './MapSheet';

/** The first heading of `expandedContent` stays visible, to show that there is more. */
const EXPANDED_CONTENT_PREVIEW_HEIGHT = 46;

export interface DetailProps {
  measurer: SheetMeasurer;
  onClose: () => void;
}

interface DetailLayoutProps extends DetailProps {
  heading: ReactNode;
  /** With `heading`, what the collapsed sheet shows. */
  children?: ReactNode;
  expandedContent?: ReactNode;
}

export function DetailLayout({
  heading,
  children,
  expandedContent,
  measurer,
  onClose,
}: DetailLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetScrollView
      onAccessibilityEscape={onClose}
      onContentSizeChange={(_width, height) => measurer.setContentHeight(height)}
      contentContainerStyle={styles.content}
    >
      <View
        onLayout={({ nativeEvent }) => measurer.setSummaryHeight(nativeEvent.layout.height)}
        style={[styles.summary, Boolean(expandedContent) && styles.continuedSummary]}
      >
        <View style={styles.header}>
          <AutoFocusView style={styles.heading}>{heading}</AutoFocusView>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </View>
        {children}
      </View>
      {expandedContent && <View style={styles.expandedContent}>{expandedContent}</View>}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  summary: { gap: 14, paddingBottom: SPACING.lg },
  continuedSummary: { paddingBottom: EXPANDED_CONTENT_PREVIEW_HEIGHT },
  header: { flexDirection: 'row', gap: SPACING.sm },
  heading: { flex: 1 },
  expandedContent: { marginTop: -EXPANDED_CONTENT_PREVIEW_HEIGHT, paddingBottom: SPACING.lg },
});
