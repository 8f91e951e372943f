import type { RegionId } from '@/adapters/api/generated';

import { createPersistedStore } from './persistedStore';

export const ONBOARDING_STEPS = ['welcome', 'regions', 'location'] as const;

type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

interface OnboardingProgress {
  step: OnboardingStep;
  regionIds: RegionId[];
}

/** Saved, so that closing the app during onboarding loses no choice. */
export const useOnboardingProgress = createPersistedStore<OnboardingProgress>('onboarding', {
  step: 'welcome',
  regionIds: [],
});

export function setOnboardingStep(step: OnboardingStep): void {
  useOnboardingProgress.setState({ step });
}

export function toggleOnboardingRegion(regionId: RegionId, isSelected: boolean): void {
  useOnboardingProgress.setState(({ regionIds }) => {
    const otherIds = regionIds.filter((id) => id !== regionId);
    return { regionIds: isSelected ? [...otherIds, regionId] : otherIds };
  });
}
