import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { MapViewProps } from '@/domain/map/mapView';
import { useColors } from '@/hooks/useColors';
import { getInterfaceLanguage } from '@/lib/i18n/languages';
import { usePreferences } from '@/state/preferences';

/** The injected map view in the reader's style and language. It fills its parent. */
export function MapCanvas(props: Omit<MapViewProps, 'mapStyle' | 'language'>): ReactNode {
  const { MapView } = useServices();
  const mapStyle = usePreferences((preferences) => preferences.mapStyle);
  const language = getInterfaceLanguage(useTranslation().i18n.language);
  const backgroundColor = useColors().water;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <MapView mapStyle={mapStyle} language={language} {...props} />
    </View>
  );
}
