import type { ReactNode } from 'react';

import { Icon } from './Icon';

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  if (isSelected) return <Icon name="check-circle" size={22} color="accentText" />;
  return <Icon name="circle-outline" size={22} color="textSecondary" />;
}
