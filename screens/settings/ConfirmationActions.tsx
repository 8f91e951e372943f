import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { SPACING } from '@/lib/theme';
import { showToast } from '@/lib/toast';

interface ConfirmationActionsProps extends Pick<ButtonProps, 'title' | 'variant'> {
  successMessage: string;
  /** Shown before the cause of the failure. */
  failureMessage: string;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

/** Reports the outcome in a toast, which also appears if the sheet has closed in the meantime. */
export function ConfirmationActions({
  successMessage,
  failureMessage,
  onConfirm,
  onCancel,
  ...buttonProps
}: ConfirmationActionsProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: () => onConfirm(),
    onSuccess: () => showToast('success', successMessage),
    onError: (error) => showToast('error', `${failureMessage} ${getErrorMessage(error)}`),
  });
  return (
    <View style={styles.actions}>
      <Button {...buttonProps} isLoading={isPending} onPress={() => mutate()} />
      <Button
        variant="secondary"
        title={t('actions.cancel')}
        disabled={isPending}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});
