import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';

/** Opens the system's share sheet with `message`. */
export function ShareButton({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('actions.share')}
      onPress={() => void system.shareText(message)}
    />
  );
}
