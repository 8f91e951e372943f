import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { REGION_IDS } from '@/components/regions/RegionGrid';
import { MessageState } from '@/components/states/MessageState';
import { IconButton } from '@/components/ui/IconButton';
import { useFollows } from '@/hooks/briefs/useFollows';
import type { TabScreenProps } from '@/lib/routes';

import { FollowedRegions } from './briefs/FollowedRegions';

export function BriefsScreen({ navigation }: TabScreenProps<'Briefs'>): ReactNode {
  const { t } = useTranslation(['briefs', 'common']);
  const { follows } = useFollows();
  const openPicker = (): void => navigation.navigate('RegionPicker');

  return (
    <Screen>
      <PageHeader
        title={t('common:tabs.briefs')}
        subtitle={t('following', { followCount: follows.length, regionCount: REGION_IDS.length })}
        actions={<IconButton icon="plus" label={t('editRegions')} onPress={openPicker} />}
      />
      {follows.length > 0 ? (
        <FollowedRegions follows={follows} />
      ) : (
        <ScrollContent>
          <MessageState
            icon="earth-plus"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ title: t('chooseRegions'), onPress: openPicker }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
