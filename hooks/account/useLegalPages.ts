import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';

export const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** Returns the function that opens one of the server's legal pages in the in-app browser. */
export function useLegalPages(): (page: (typeof LEGAL_PAGES)[number]) => void {
  const { t } = useTranslation('paywall');
  const { apiUrl } = useServices();
  const navigation = useNavigation();
  return (page) => navigation.navigate('Browser', { url: `${apiUrl}/${page}`, title: t(page) });
}
