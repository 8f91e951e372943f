import { makeStyles } from '@rneui/themed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CODE_LENGTH, extractCode } from '@/domain/signIn';
import { RADII, SPACING } from '@/lib/theme';

/** iOS delivers no touches, and so no paste menu, to a view whose opacity is 0.01 or less. */
const HIDDEN_INPUT_OPACITY = 0.02;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One text input covers the cells, so that autofill, paste and screen readers see one field. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              hasError && styles.invalidCell,
              isFocused && index === code.length && styles.activeCell,
            ]}
          >
            <AppText variant="detailTitle">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('verify.codeLabel')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalidCell: { borderColor: colors.red },
  activeCell: { borderWidth: 2, borderColor: colors.accentText },
  input: { position: 'absolute', inset: 0, opacity: HIDDEN_INPUT_OPACITY, color: colors.surface },
}));
