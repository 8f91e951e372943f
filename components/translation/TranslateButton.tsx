import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ModalSheet } from '@/components/layout/ModalSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import type { TranslatableTexts } from '@/hooks/translation/useTranslatableTexts';
import { showToast } from '@/lib/toast';

import { ModelPrompt } from './ModelPrompt';

interface TranslateButtonProps {
  translation: TranslatableTexts;
  appearance: 'text' | 'icon';
}

/** Switches between original and translation, and offers the model if it is missing. */
export function TranslateButton({ translation, appearance }: TranslateButtonProps): ReactNode {
  const { t } = useTranslation('translation');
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
          icon={isTranslated ? 'translate-off' : 'translate'}
          color={isTranslated ? 'accentText' : 'textPrimary'}
          label={label}
          aria-busy={isPending}
          disabled={isPending}
          onPress={toggleTranslation}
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

const styles = StyleSheet.create({
  textButton: { alignSelf: 'flex-start' },
});
