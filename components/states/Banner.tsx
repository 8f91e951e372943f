import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';
import type { IconName } from '@/lib/icons';
import { applyOpacity, type ColorName, RADII, SPACING } from '@/lib/theme';

/** The action moves below the text rather than leave it narrower than this. */
const MIN_TEXT_WIDTH = '55%';

export interface BannerProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** A notice above content. It is opaque, so it can also lie over the map. */
export function Banner({
  icon,
  color = 'amber',
  title,
  message,
  action,
  style,
}: BannerProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors.background }, style]}>
      <View style={[styles.content, { backgroundColor: applyOpacity(colors[color]) }]}>
        <Icon name={icon} color={color} />
        <View style={styles.body}>
          <View accessible style={styles.text}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          </View>
          {action && <Button variant="plain" {...action} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderRadius: RADII.button },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, paddingVertical: SPACING.xs },
});
