import type { ReactNode } from 'react';

import { useOnboardingProgress } from '@/state/onboarding';

import { LocationStep } from './onboarding/LocationStep';
import { RegionsStep } from './onboarding/RegionsStep';
import { WelcomeStep } from './onboarding/WelcomeStep';

const STEP_COMPONENTS = { welcome: WelcomeStep, regions: RegionsStep, location: LocationStep };

export function OnboardingScreen(): ReactNode {
  const Step = STEP_COMPONENTS[useOnboardingProgress((progress) => progress.step)];
  return <Step />;
}
