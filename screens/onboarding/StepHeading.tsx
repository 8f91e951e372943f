import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/lib/theme';

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="pageTitle">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, marginBottom: 20 },
});
