import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme';

interface ScreenFooterProps {
  /** Marks the edge under which the screen's content scrolls. */
  hasDivider?: boolean;
  children: ReactNode;
}

/** Stays below a screen's scrolling content, clear of the home indicator. */
export function ScreenFooter({ hasDivider, children }: ScreenFooterProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <View style={[styles.footer, hasDivider && styles.divider, { paddingBottom }]}>{children}</View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));
