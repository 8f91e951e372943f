import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/lib/icons';
import { type ColorName, SPACING } from '@/lib/theme';

interface IconParagraphProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
}

export function IconParagraph({
  icon,
  iconColor = 'textSecondary',
  text,
}: IconParagraphProps): ReactNode {
  return (
    <View style={styles.paragraph}>
      <Icon name={icon} size={21} color={iconColor} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
