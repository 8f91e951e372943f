import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { LanguagePair } from '@/domain/translator';
import { useModelDownload, useModelStatus } from '@/hooks/translation/useModel';
import { useColors } from '@/hooks/useColors';
import { useIsOnline } from '@/hooks/useConnectivity';
import { useFormatters } from '@/hooks/useFormatters';
import { applyOpacity, RADII, SPACING } from '@/lib/theme';

import { DownloadProgress } from './DownloadProgress';

const APPEARANCES = {
  downloadable: { icon: 'translate', color: 'accentText' },
  downloading: { icon: 'tray-arrow-down', color: 'accentText' },
  failed: { icon: 'alert-circle-outline', color: 'amber' },
  offline: { icon: 'translate-off', color: 'textSecondary' },
  unsupported: { icon: 'translate-off', color: 'textSecondary' },
  installed: { icon: 'check-circle-outline', color: 'green' },
} as const;

interface ModelPromptProps {
  pair: LanguagePair;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The state of the model for `pair`, with the action that downloads it. */
export function ModelPrompt({ pair, onDismiss, style }: ModelPromptProps): ReactNode {
  const { t } = useTranslation(['translation', 'common']);
  const colors = useColors();
  const language = useFormatters().formatLanguage(pair.target);
  const isOnline = useIsOnline();
  const modelStatus = useModelStatus(pair);
  const { downloadStatus, startDownload } = useModelDownload(pair);

  function getState(): keyof typeof APPEARANCES | undefined {
    if (modelStatus !== 'downloadable') return modelStatus;
    if (!isOnline) return 'offline';
    if (downloadStatus === 'pending') return 'downloading';
    return downloadStatus === 'error' ? 'failed' : 'downloadable';
  }

  const state = getState();
  if (!state) return null;

  const { icon, color } = APPEARANCES[state];
  const title = t(`model.${state}.title`, { language });
  const canDownload = state === 'downloadable' || state === 'failed';
  const canDismiss = onDismiss !== undefined && (canDownload || state === 'unsupported');
  return (
    <View style={[styles.prompt, { backgroundColor: applyOpacity(colors[color]) }, style]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <View accessible aria-live="polite" style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`model.${state}.message`)}
          </AppText>
        </View>
        {state === 'downloading' && <DownloadProgress label={title} />}
        {(canDownload || canDismiss) && (
          <View style={styles.actions}>
            {canDismiss && (
              <Button
                variant="plain"
                title={canDownload ? t('notNow') : t('common:actions.close')}
                onPress={onDismiss}
              />
            )}
            {canDownload && (
              <Button
                variant="plain"
                icon={state === 'failed' ? 'refresh' : 'tray-arrow-down'}
                title={state === 'failed' ? t('common:actions.retry') : t('download')}
                onPress={startDownload}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.button,
  },
  content: { flex: 1 },
  text: { gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xl,
    marginRight: SPACING.xs,
    // The buttons' touch targets already include this padding.
    marginBottom: -SPACING.md,
  },
});
