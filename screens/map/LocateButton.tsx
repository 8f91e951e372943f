import { makeStyles } from '@rneui/themed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ModalSheet } from '@/components/layout/ModalSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import type { Coordinate } from '@/domain/map/mapView';
import { useColors } from '@/hooks/useColors';
import { playSelectionHaptic } from '@/lib/haptics';
import { RADII, SPACING } from '@/lib/theme';
import { showToast } from '@/lib/toast';

import { LOCATE_BUTTON_SIZE, useFloatingStyles } from './layout';

interface LocateButtonProps {
  onLocate: (coordinate: Coordinate) => void;
}

export function LocateButton({ onLocate }: LocateButtonProps): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const { location, system } = useServices();
  const styles = useStyles();
  const { surface } = useFloatingStyles();
  const colors = useColors();
  const [isLocating, setIsLocating] = useState(false);
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  async function locateDevice(): Promise<void> {
    playSelectionHaptic();
    setIsLocating(true);
    try {
      if (await location.requestPermission()) onLocate(await location.getCoordinate());
      else setIsExplanationOpen(true);
    } catch {
      showToast('error', t('locate.failed'));
    }
    setIsLocating(false);
  }

  function openSettings(): void {
    setIsExplanationOpen(false);
    void system.openSettings();
  }

  return (
    <>
      <Touchable
        aria-label={t('locate.label')}
        aria-busy={isLocating}
        disabled={isLocating}
        onPress={locateDevice}
        style={[surface, styles.button]}
      >
        {isLocating ? (
          <ActivityIndicator color={colors.onFill} />
        ) : (
          <Icon name="crosshairs-gps" size={24} color="onFill" />
        )}
      </Touchable>
      <ModalSheet
        isOpen={isExplanationOpen}
        title={t('locate.deniedTitle')}
        onClose={() => setIsExplanationOpen(false)}
      >
        <AppText color="textSecondary">{t('locate.deniedMessage')}</AppText>
        <Button
          title={t('common:actions.openSettings')}
          onPress={openSettings}
          style={styles.settingsButton}
        />
      </ModalSheet>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: LOCATE_BUTTON_SIZE,
    height: LOCATE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
  settingsButton: { marginTop: SPACING.xl },
}));
