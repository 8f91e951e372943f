import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/lib/theme';

/** The title of a step in a flow, with the sentence that explains it. */
export function PageHeading({ title, message }: { title: string; message: ReactNode }): ReactNode {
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
  heading: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
