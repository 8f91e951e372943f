import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { Touchable } from '@/components/ui/Touchable';
import type { Plan, Product } from '@/domain/billing';
import { playSelectionHaptic } from '@/lib/haptics';
import { applyOpacity, RADII, SPACING } from '@/lib/theme';

export const PLAN_ROW_HEIGHT = 68;

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanOption({
  product,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation('paywall');
  const styles = useStyles();

  function selectPlan(): void {
    playSelectionHaptic();
    onSelect(product.id);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled && !isSelected}
      onPress={selectPlan}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <RadioIndicator isSelected={isSelected} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t(`plans.${product.id}.title`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`plans.${product.id}.detail`)}
        </AppText>
      </View>
      <AppText variant="headline">{product.displayPrice}</AppText>
    </Touchable>
  );
}

export function CurrentPlanRow({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Icon name="check-decagram" color="green" size={22} />
      <AppText variant="bodyStrong" style={styles.text}>
        {t(`plans.${plan}.title`)}
      </AppText>
      <Pill label={t('currentPlan')} color="green" />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: PLAN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedRow: {
    borderColor: colors.accentText,
    backgroundColor: applyOpacity(colors.accentFill, 0.1),
  },
  text: { flex: 1, gap: 2 },
}));
