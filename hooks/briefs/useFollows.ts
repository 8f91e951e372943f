import { useMutation, useMutationState } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RegionId } from '@/adapters/api/generated';
import {
  addFollows,
  applyFollowSettings,
  type Follow,
  type FollowSettings,
  removeFollow,
} from '@/domain/follows';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { showToast } from '@/lib/toast';
import { useFollowStore } from '@/state/follows';

import { type FollowChange, getDeviceTimezone, SAVE_FOLLOWS_MUTATION } from './saveFollows';

interface Follows {
  /** Includes the changes that are being saved. One that fails drops out again. */
  follows: Follow[];
  followRegions: (regionIds: RegionId[]) => void;
  unfollowRegion: (regionId: RegionId) => void;
  updateFollows: (regionIds: RegionId[], settings: FollowSettings) => void;
}

export function useFollows(): Follows {
  const { t } = useTranslation('briefs');
  const getErrorMessage = useErrorMessage();
  const savedFollows = useFollowStore((state) => state.follows);
  const pendingChanges = useMutationState({
    filters: { mutationKey: SAVE_FOLLOWS_MUTATION.mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as FollowChange,
  });
  const { mutate: saveChange } = useMutation({
    ...SAVE_FOLLOWS_MUTATION,
    onError: (error) => showToast('error', t('saveFailed', { reason: getErrorMessage(error) })),
  });

  return {
    follows: pendingChanges.reduce((follows, change) => change(follows), savedFollows),
    followRegions: (regionIds) =>
      saveChange((follows) => addFollows(follows, regionIds, getDeviceTimezone())),
    unfollowRegion: (regionId) => saveChange((follows) => removeFollow(follows, regionId)),
    updateFollows: (regionIds, settings) =>
      saveChange((follows) =>
        applyFollowSettings(follows, regionIds, { ...settings, timezone: getDeviceTimezone() }),
      ),
  };
}
