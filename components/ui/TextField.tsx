import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { IconName } from '@/lib/icons';
import { FONTS, RADII, SPACING } from '@/lib/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface TextFieldProps extends TextInputProps {
  /** The name that screen readers announce. */
  label: string;
  icon: IconName;
  errorMessage?: string;
  /** A control inside the trailing edge, such as a clear button. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  icon,
  errorMessage,
  accessory,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const hasError = errorMessage !== undefined;
  return (
    <View style={styles.container}>
      <View style={[styles.field, hasError && styles.invalidField]}>
        <Icon name={icon} color="textSecondary" />
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentText}
          style={styles.input}
          {...props}
        />
        {accessory}
      </View>
      {hasError && (
        <AppText role="alert" variant="detail" color="red">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { gap: SPACING.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalidField: { borderColor: colors.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
}));
