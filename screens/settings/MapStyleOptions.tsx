import { makeStyles, ThemeProvider } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocatorMap } from '@/components/outline/LocatorMap';
import { AppText } from '@/components/ui/AppText';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { Touchable } from '@/components/ui/Touchable';
import { playSelectionHaptic } from '@/lib/haptics';
import { type MapStyle, RADII, SPACING, THEMES } from '@/lib/theme';
import { updatePreferences, usePreferences } from '@/state/preferences';

const MAP_STYLES: MapStyle[] = ['dark', 'light'];

/** The Strait of Gibraltar, where a small preview shows both land and water. */
const PREVIEW_LOCATION = { latitude: 36, longitude: -5.5, isApproximate: false };

export function MapStyleOptions(): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const selectedStyle = usePreferences((preferences) => preferences.mapStyle);

  function selectStyle(mapStyle: MapStyle): void {
    playSelectionHaptic();
    updatePreferences({ mapStyle });
  }

  return (
    <View role="radiogroup" style={styles.options}>
      {MAP_STYLES.map((mapStyle) => {
        const isSelected = mapStyle === selectedStyle;
        return (
          <Touchable
            key={mapStyle}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`mapStyle.${mapStyle}`)}
            onPress={() => selectStyle(mapStyle)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <View style={styles.preview}>
              <ThemeProvider theme={THEMES[mapStyle]}>
                <LocatorMap location={PREVIEW_LOCATION} sourceCount={3} />
              </ThemeProvider>
            </View>
            <View style={styles.caption}>
              <RadioIndicator isSelected={isSelected} />
              <AppText variant="bodyStrong" style={styles.label}>
                {t(`mapStyle.${mapStyle}`)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm },
  option: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accentText },
  preview: { height: 120 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  label: { flex: 1 },
}));
