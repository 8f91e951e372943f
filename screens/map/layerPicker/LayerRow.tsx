import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Layer } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Touchable } from '@/components/ui/Touchable';
import { LAYER_APPEARANCE } from '@/lib/map/appearance';
import { SPACING } from '@/lib/theme';

import { LayerStatus } from './LayerStatus';
import { AltitudeLegend } from './MapLegend';

interface LayerRowProps {
  layer: Layer;
  isActive: boolean;
  isLocked: boolean;
  onToggle: () => void;
}

export function LayerRow({ layer, isActive, isLocked, onToggle }: LayerRowProps): ReactNode {
  const { t } = useTranslation('map');
  const name = t(`layers.${layer.id}.name`);
  return (
    <Touchable
      role="switch"
      aria-checked={isActive}
      aria-label={isLocked ? t('picker.lockedLabel', { name }) : undefined}
      onPress={onToggle}
      style={styles.row}
    >
      <IconBadge {...LAYER_APPEARANCE[layer.id]} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <LayerStatus layer={layer} isLocked={isLocked} />
        {layer.id === 'military_aircraft' && <AltitudeLegend />}
      </View>
      {isLocked && <Icon name="lock" size={16} color="textSecondary" />}
      <SwitchIndicator isOn={isActive} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
