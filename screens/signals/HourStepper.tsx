import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/lib/theme';

interface HourStepperProps {
  label: string;
  isDisabled: boolean;
  onStep: (offset: -1 | 1) => void;
}

export function HourStepper({ label, isDisabled, onStep }: HourStepperProps): ReactNode {
  const { t } = useTranslation('signals');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('chart.earlierHour')}
        disabled={isDisabled}
        onPress={() => onStep(-1)}
        style={styles.button}
      />
      <AppText aria-live="polite" variant="label" align="center" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('chart.laterHour')}
        disabled={isDisabled}
        onPress={() => onStep(1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  button: { borderWidth: 0 },
  label: { flex: 1 },
}));
