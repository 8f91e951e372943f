import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RegionId } from '@/adapters/api/generated';
import { ModalSheet } from '@/components/layout/ModalSheet';
import { Button } from '@/components/ui/Button';
import { useFollows } from '@/hooks/briefs/useFollows';

import { DeliverySettings } from './DeliverySettings';

interface DeliverySheetProps {
  regionId: RegionId;
  isOpen: boolean;
  onClose: () => void;
}

export function DeliverySheet({ regionId, isOpen, onClose }: DeliverySheetProps): ReactNode {
  const { t } = useTranslation(['briefs', 'common']);
  const { follows, unfollowRegion } = useFollows();
  const follow = follows.find((item) => item.regionId === regionId);
  const region = t(`common:regions.${regionId}`);
  return (
    <ModalSheet isOpen={isOpen && follow !== undefined} title={region} onClose={onClose}>
      {follow && <DeliverySettings follow={follow} />}
      <Button
        variant="destructive"
        title={t('delivery.unfollow')}
        onPress={() => {
          onClose();
          unfollowRegion(regionId);
        }}
      />
    </ModalSheet>
  );
}
