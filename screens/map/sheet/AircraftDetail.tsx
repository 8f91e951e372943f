import type { ReactNode } from 'react';

import type { Aircraft } from '@/adapters/api/generated';
import { StatRow } from '@/components/ui/StatRow';
import { useIsPremium } from '@/hooks/useIsPremium';
import { listAircraftFields } from '@/lib/map/detailFields';

import { DetailLayout, type DetailProps } from './DetailLayout';
import { FactList } from './FactList';
import { AircraftHeading } from './ItemHeading';
import { LockedDetails } from './LockedDetails';
import { useFormattedFields } from './useFormattedFields';

export function AircraftDetail({
  aircraft,
  ...props
}: DetailProps & { aircraft: Aircraft }): ReactNode {
  const isPremium = useIsPremium();
  const { stats, facts } = useFormattedFields(listAircraftFields(aircraft));
  return (
    <DetailLayout heading={<AircraftHeading aircraft={aircraft} isLarge />} {...props}>
      {stats.length > 0 && <StatRow stats={stats} />}
      {facts.length > 0 && <FactList facts={facts} />}
      {!isPremium && <LockedDetails layerId="military_aircraft" />}
    </DetailLayout>
  );
}
