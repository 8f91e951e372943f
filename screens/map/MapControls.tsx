import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { playSelectionHaptic } from '@/lib/haptics';
import { RADII } from '@/lib/theme';
import { updatePreferences, usePreferences } from '@/state/preferences';

import { LayerPicker } from './layerPicker/LayerPicker';
import { useFloatingStyles } from './layout';

/** The layer and style buttons. */
export function MapControls({ onOpenLayers }: { onOpenLayers: () => void }): ReactNode {
  const { t } = useTranslation('map');
  const { surface } = useFloatingStyles();
  const isDark = usePreferences((preferences) => preferences.mapStyle === 'dark');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    onOpenLayers();
    setIsPickerOpen(true);
  }

  function toggleStyle(): void {
    playSelectionHaptic();
    updatePreferences({ mapStyle: isDark ? 'light' : 'dark' });
  }

  return (
    <View style={[surface, styles.stack]}>
      <IconButton
        icon="layers-outline"
        label={t('picker.title')}
        onPress={openPicker}
        style={styles.button}
      />
      <IconButton
        icon={isDark ? 'white-balance-sunny' : 'weather-night'}
        label={isDark ? t('style.useLight') : t('style.useDark')}
        onPress={toggleStyle}
        style={styles.button}
      />
      <LayerPicker isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { borderRadius: RADII.sheet },
  button: { borderWidth: 0, backgroundColor: 'transparent' },
});
