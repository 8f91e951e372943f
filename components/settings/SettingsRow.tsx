import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useColors } from '@/hooks/useColors';
import type { IconName } from '@/lib/icons';
import { type ColorName, FONTS, SPACING } from '@/lib/theme';

interface SettingsRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  icon?: IconName;
  /** Shown after `title`, or below it where both do not fit on one line. */
  value?: string;
  description?: string;
  color?: ColorName;
  /** Replaces the chevron. In a row without `onPress`, it can be a control of its own. */
  accessory?: ReactNode;
  isLoading?: boolean;
  /** Without it, the row is not a control. */
  onPress?: () => void;
}

export function SettingsRow({
  title,
  icon,
  value,
  description,
  color,
  onPress,
  accessory = onPress && <Icon name="chevron-right" color="textSecondary" />,
  isLoading = false,
  ...props
}: SettingsRowProps): ReactNode {
  const colors = useColors();
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color ?? 'textSecondary'} />}
      <View accessible={!onPress} style={styles.text}>
        <View style={styles.titleLine}>
          <AppText color={color} style={styles.title}>
            {title}
          </AppText>
          {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
        </View>
        {description !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {isLoading ? <ActivityIndicator color={colors.textSecondary} /> : accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1, fontFamily: FONTS.medium },
});
