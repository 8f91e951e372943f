import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { zCategory } from '@/adapters/api/generated/zod.gen';
import type { ChipOption } from '@/components/ui/ChipRow';
import { canViewCategory } from '@/domain/quota';
import type { FeedCategory } from '@/hooks/news/useStories';
import { useUsage } from '@/hooks/news/useUsage';
import { useIsPremium } from '@/hooks/useIsPremium';
import { usePaywall } from '@/hooks/usePaywall';
import { readCurrentUsage } from '@/state/usage';

const FEED_CATEGORIES: FeedCategory[] = ['top', ...zCategory.options];

interface CategorySelection {
  category: FeedCategory;
  options: ChipOption<FeedCategory>[];
  /** Selects `category`, by way of the Paywall if the free quota locks it. */
  requestCategory: (category: FeedCategory) => void;
}

export function useCategorySelection(): CategorySelection {
  const { t } = useTranslation('news');
  const isPremium = useIsPremium();
  const openPaywall = usePaywall();
  const usage = useUsage();
  const [selection, setSelection] = useState<{ category: FeedCategory; date: string }>();

  function isUnlocked(category: FeedCategory): boolean {
    return isPremium || canViewCategory(usage, category);
  }

  function buildOption(value: FeedCategory): ChipOption<FeedCategory> {
    const label = t(`categories.${value}`);
    if (isUnlocked(value)) return { value, label };
    return { value, label, icon: 'lock', spokenLabel: t('feed.lockedCategory', { label }) };
  }

  function requestCategory(category: FeedCategory): void {
    const currentUsage = readCurrentUsage();
    const selectCategory = (): void => setSelection({ category, date: currentUsage.date });
    if (isPremium || canViewCategory(currentUsage, category)) selectCategory();
    else openPaywall(t(`categories.${category}`), selectCategory);
  }

  // Yesterday's selection must not use one of today's free categories without a tap.
  const isSelectionValid =
    selection && isUnlocked(selection.category) && (isPremium || selection.date === usage.date);

  return {
    category: isSelectionValid ? selection.category : 'top',
    options: FEED_CATEGORIES.map(buildOption),
    requestCategory,
  };
}
