import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

/** The longest query that the API accepts. */
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation('news');
  const clearButton = text !== '' && (
    <IconButton
      icon="close-circle"
      color="textSecondary"
      label={t('search.clear')}
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );
  return (
    <TextField
      autoFocus
      role="searchbox"
      icon="magnify"
      label={t('search.label')}
      placeholder={t('search.label')}
      value={text}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={clearButton}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { borderWidth: 0 },
});
