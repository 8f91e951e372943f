import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useColors } from '@/hooks/useColors';
import type { IconName } from '@/lib/icons';
import type { ColorName } from '@/lib/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
