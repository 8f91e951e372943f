import { makeStyles } from '@rneui/themed';
import { minutesInHour } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModalSheet } from '@/components/layout/ModalSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { Touchable } from '@/components/ui/Touchable';
import { TIME_RANGES_HOURS, type TimeRangeHours } from '@/domain/map/features';
import { useFormatters } from '@/hooks/useFormatters';
import { playSelectionHaptic } from '@/lib/haptics';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/lib/theme';
import { setTimeRange, useMapSettings } from '@/state/mapSettings';

export function TimeRangeControl(): ReactNode {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const selectedHours = useMapSettings((settings) => settings.timeRangeHours);
  const [isOpen, setIsOpen] = useState(false);

  function selectRange(hours: TimeRangeHours): void {
    playSelectionHaptic();
    setTimeRange(hours);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t('timeRange.label', { range: t(`timeRange.options.${selectedHours}`) })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="label" maxFontSizeMultiplier={1.3}>
          {formatDuration(selectedHours * minutesInHour)}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <ModalSheet
        isOpen={isOpen}
        title={t('timeRange.title')}
        subtitle={t('timeRange.explanation')}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup">
          {TIME_RANGES_HOURS.map((hours) => (
            <Touchable
              key={hours}
              role="radio"
              aria-checked={hours === selectedHours}
              onPress={() => selectRange(hours)}
              style={styles.option}
            >
              <AppText variant="headline">{t(`timeRange.options.${hours}`)}</AppText>
              <RadioIndicator isSelected={hours === selectedHours} />
            </Touchable>
          ))}
        </View>
      </ModalSheet>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
