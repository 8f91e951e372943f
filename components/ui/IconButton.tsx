import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import type { IconName } from '@/lib/icons';
import { type ColorName, MIN_TOUCH_SIZE, RADII } from '@/lib/theme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={21} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
