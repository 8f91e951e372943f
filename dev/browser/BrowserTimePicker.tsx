import type { TimePickerProps } from '@/domain/timePicker';
import { useColors } from '@/hooks/useColors';
import { FONTS, MIN_TOUCH_SIZE, RADII, SPACING } from '@/lib/theme';
import type { ReactNode } from 'react';

export function BrowserTimePicker({ value, label, onChange }: TimePickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: MIN_TOUCH_SIZE,
        paddingInline: SPACING.md,
        border: 'none',
        borderRadius: RADII.control,
        backgroundColor: colors.border,
        color: colors.textPrimary,
        fontFamily: FONTS.semibold,
        fontSize: 16,
      }}
    />
  );
}
