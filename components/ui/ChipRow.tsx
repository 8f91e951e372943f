import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import type { IconName } from '@/lib/icons';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/lib/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ChipOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Replaces `label` for screen readers, to say what `icon` means. */
  spokenLabel?: string;
}

interface ChipRowProps<Value extends string> {
  options: ChipOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A horizontally scrolling single choice. */
export function ChipRow<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChipRowProps<Value>): ReactNode {
  const styles = useStyles();

  function selectValue(value: Value): void {
    playSelectionHaptic();
    onSelect(value);
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label, icon, spokenLabel }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'background' : 'textPrimary';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={spokenLabel}
            onPress={() => selectValue(value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              {icon && <Icon name={icon} size={14} color={color} />}
              <AppText variant="label" color={color}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
}));
