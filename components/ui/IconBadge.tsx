import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { IconName } from '@/lib/icons';
import { applyOpacity, type ColorName, RADII } from '@/lib/theme';

import { Icon } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

/** An icon in a circle tinted with its own colour. */
export function IconBadge({ icon, color = 'accentText', size = 36 }: IconBadgeProps): ReactNode {
  const backgroundColor = applyOpacity(useColors()[color]);
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
