import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IncidentDetail } from '@/adapters/api/generated';
import { LockedCard } from '@/components/states/LockedCard';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getMediaAccess } from '@/domain/incidents/incident';
import { useIsPremium } from '@/hooks/useIsPremium';
import { usePaywall } from '@/hooks/usePaywall';
import { joinDetails } from '@/lib/formatters';
import { RADII } from '@/lib/theme';

import { RadioSection } from './audio/RadioSection';
import { EmptySection } from './EmptySection';
import { PhotoSection } from './PhotoSection';

interface MediaSectionsProps {
  incident: IncidentDetail;
  isFetching: boolean;
}

export function MediaSections({ incident, isFetching }: MediaSectionsProps): ReactNode {
  const { t } = useTranslation('incident');
  const isPremium = useIsPremium();
  const access = getMediaAccess(incident, isPremium);

  if (access === 'unlocked') {
    return (
      <>
        {incident.photos.length > 0 && <PhotoSection photos={incident.photos} />}
        {incident.clips.length > 0 && <RadioSection incident={incident} />}
      </>
    );
  }
  return (
    <>
      <SectionHeader title={t('media.title')} />
      {access === 'none' ? (
        <EmptySection icon="radio-handheld" message={t(`media.empty.${incident.status}`)} />
      ) : (
        <LockedMedia incident={incident} isUnlocking={isPremium && isFetching} />
      )}
    </>
  );
}

interface LockedMediaProps {
  incident: IncidentDetail;
  /** The reader has just bought Premium, and the media is being fetched. */
  isUnlocking: boolean;
}

function LockedMedia({ incident, isUnlocking }: LockedMediaProps): ReactNode {
  const { t } = useTranslation('incident');
  const openPaywall = usePaywall();
  const { clipCount, photoCount } = incident;

  if (isUnlocking) {
    return (
      <Skeleton>
        <SkeletonBlock height={210} radius={RADII.card} />
      </Skeleton>
    );
  }
  return (
    <LockedCard
      title={joinDetails([
        clipCount > 0 && t('radio.count', { count: clipCount }),
        photoCount > 0 && t('photos.count', { count: photoCount }),
      ])}
      message={t('media.locked')}
      onUnlock={() => openPaywall(t('media.title'))}
    />
  );
}
