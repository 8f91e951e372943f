import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';

/** Returns the tags of the languages that this device can translate, or none until they are read. */
export function useTranslatorLanguages(): string[] {
  const { translator } = useServices();
  const { data: tags = [] } = useQuery({
    queryKey: ['translatorLanguages'],
    queryFn: () => translator.listLanguages(),
    networkMode: 'always',
    meta: { isTransient: true },
  });
  return tags;
}
