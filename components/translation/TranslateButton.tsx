import { makeStyles } from '@rneui/themed';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/layout/ModalSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import type { TranslatableTexts } from '@/hooks/translation/useTranslatableTexts';
import { applyOpacity } from '@/lib/theme';
import { showToast } from '@/lib/toast';

import { ModelPrompt } from './ModelPrompt';

interface TranslateButtonProps {
  translation: TranslatableTexts;
  appearance: 'text' | 'icon';
}

/** Switches between original and translation, and offers the model if it is missing. */
export function TranslateButton({ translation, appearance }: TranslateButtonProps): ReactNode {
  const { t } = useTranslation('translation');
  const styles = useStyles();
  const { provider } = useServices().translator;
  const { pair, status, setIsRequested } = translation;

  useEffect(() => {
    if (status !== 'failed') return;
    showToast('error', t('failed'));
    setIsRequested(false);
  }, [status, setIsRequested, t]);

  if (!pair) return null;

  const isTranslated = status === 'translated';
  const isPending = status === 'pending';
  const translateLabel = t(`translate.${provider}`);
  const label = isTranslated ? t('showOriginal') : translateLabel;
  const toggleTranslation = (): void => setIsRequested(!isTranslated);
  return (
    <>
      {appearance === 'icon' ? (
        <IconButton
          icon="translate"
          color={isTranslated ? 'accentText' : 'textPrimary'}
          label={label}
          aria-busy={isPending}
          disabled={isPending}
          onPress={toggleTranslation}
          style={isTranslated && styles.activeIconButton}
        />
      ) : (
        <Button
          variant="plain"
          icon="translate"
          title={label}
          isLoading={isPending}
          onPress={toggleTranslation}
          style={styles.textButton}
        />
      )}
      <ModalSheet
        isOpen={status === 'modelMissing'}
        title={translateLabel}
        onClose={() => setIsRequested(false)}
      >
        <ModelPrompt pair={pair} />
      </ModalSheet>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  activeIconButton: {
    borderColor: colors.accentText,
    backgroundColor: applyOpacity(colors.accentText),
  },
  textButton: { alignSelf: 'flex-start' },
}));
