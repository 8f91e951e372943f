import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { type ChipOption, ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/lib/theme';

import type { FakeTranslator, FakeTranslatorState } from '../fakes/translator';

const OUTCOME_OPTIONS: ChipOption<FakeTranslatorState['downloadOutcome']>[] = [
  { value: 'success', label: 'Completes' },
  { value: 'pending', label: 'In progress' },
  { value: 'failure', label: 'Fails' },
];

const PROVIDER_OPTIONS: ChipOption<FakeTranslatorState['provider']>[] = [
  { value: 'apple', label: 'Apple Translation' },
  { value: 'google', label: 'ML Kit' },
];

export function TranslatorControls({ translator }: { translator: FakeTranslator }): ReactNode {
  const state = useStore(translator.store);
  return (
    <View>
      <SectionHeader
        title="Model download"
        detail={`Installed: ${state.installedLanguages.join(', ')}`}
      />
      <View style={styles.options}>
        <ChipRow
          options={OUTCOME_OPTIONS}
          selectedValue={state.downloadOutcome}
          onSelect={(downloadOutcome) => translator.store.setState({ downloadOutcome })}
        />
        <ChipRow
          options={PROVIDER_OPTIONS}
          selectedValue={state.provider}
          onSelect={(provider) => translator.store.setState({ provider })}
        />
      </View>
      <Button variant="secondary" title="Remove models" onPress={translator.removeModels} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -SPACING.lg },
});
