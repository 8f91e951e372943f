import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { IconName } from '@/lib/icons';
import { applyOpacity, type ColorName, MIN_TOUCH_SIZE, RADII, SPACING } from '@/lib/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onFill',
  secondary: 'textPrimary',
  destructive: 'red',
  plain: 'accentText',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  title: string;
  icon?: IconName;
  variant?: keyof typeof CONTENT_COLORS;
  isLoading?: boolean;
}

export function Button({
  title,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={variant === 'plain' ? 'label' : 'headline'}
        color={color}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: applyOpacity(colors.red) },
  plain: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    gap: SPACING.xs,
  },
  title: { flexShrink: 1, textAlign: 'center' },
}));
