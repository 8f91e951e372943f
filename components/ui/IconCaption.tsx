import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/lib/icons';
import { SPACING } from '@/lib/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function IconCaption({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={15} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
