import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { RegionId } from '@/adapters/api/generated';
import { zRegionId } from '@/adapters/api/generated/zod.gen';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { MessageState } from '@/components/states/MessageState';
import { type ChipOption, ChipRow } from '@/components/ui/ChipRow';

import { SearchField } from './search/SearchField';
import { SearchResults } from './search/SearchResults';

const DEBOUNCE_MS = 300;

type RegionFilter = 'all' | RegionId;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation(['news', 'common']);
  const [text, setText] = useState('');
  const [searchText] = useDebounce(text.trim(), DEBOUNCE_MS);
  const [regionFilter, setRegionFilter] = useState<RegionFilter>('all');
  const region = regionFilter === 'all' ? undefined : regionFilter;

  const regionOptions: ChipOption<RegionFilter>[] = [
    { value: 'all', label: t('search.allRegions') },
    ...zRegionId.options.map((value) => ({ value, label: t(`common:regions.${value}`) })),
  ];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen>
        <NavigationBar>
          <SearchField text={text} onChangeText={setText} />
        </NavigationBar>
        <ChipRow options={regionOptions} selectedValue={regionFilter} onSelect={setRegionFilter} />
        {searchText || region ? (
          <SearchResults
            searchText={searchText}
            region={region}
            onClearRegion={() => setRegionFilter('all')}
          />
        ) : (
          <ScrollContent>
            <MessageState
              icon="magnify"
              title={t('search.promptTitle')}
              message={t('search.promptMessage')}
            />
          </ScrollContent>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
