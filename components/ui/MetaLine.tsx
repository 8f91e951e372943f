import type { ReactNode } from 'react';

import { joinDetails } from '@/lib/formatters';
import type { ColorName } from '@/lib/theme';

import { AppText } from './AppText';

interface MetaLineProps {
  label: string;
  color: ColorName;
  details: Parameters<typeof joinDetails>[0];
}

/** A coloured label and its details, as in "Conflict · Odesa, Ukraine · 18 min ago". */
export function MetaLine({ label, color, details }: MetaLineProps): ReactNode {
  const detailText = joinDetails(details);
  return (
    <AppText variant="caption" color="textSecondary">
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
      {detailText && ` · ${detailText}`}
    </AppText>
  );
}
