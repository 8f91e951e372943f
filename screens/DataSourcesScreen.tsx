import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/settings/RowGroup';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServices } from '@/contexts/ServicesContext';
import { PROVIDER_CREDITS } from '@/domain/translator';

import { CreditRow } from './dataSources/CreditRow';
import { REFERENCE_CREDITS } from './dataSources/credits';
import { LayerCredits } from './dataSources/LayerCredits';
import { NewsExplanation } from './dataSources/NewsExplanation';

export function DataSourcesScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { provider } = useServices().translator;
  return (
    <SettingsPage title={t('sources.title')}>
      <NewsExplanation />
      <SectionHeader title={t('sources.layers')} />
      <LayerCredits />
      <SectionHeader title={t('sources.reference')} />
      <RowGroup>
        {REFERENCE_CREDITS.map(({ usage, ...credit }) => (
          <CreditRow key={credit.name} {...credit} description={t(`sources.uses.${usage}`)} />
        ))}
      </RowGroup>
      <SectionHeader title={t('sources.translation.title')} />
      <RowGroup>
        <CreditRow
          {...PROVIDER_CREDITS[provider]}
          description={t(`sources.translation.${provider}`)}
        />
      </RowGroup>
    </SettingsPage>
  );
}
