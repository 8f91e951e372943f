import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TranscriptLine } from '@/adapters/api/generated';
import { TranslateButton } from '@/components/translation/TranslateButton';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { INCIDENT_LANGUAGE } from '@/domain/incidents/incident';
import { formatPosition } from '@/domain/incidents/playback';
import { useTranslatableTexts } from '@/hooks/translation/useTranslatableTexts';
import { applyOpacity, MIN_TOUCH_SIZE, RADII, SPACING } from '@/lib/theme';

interface TranscriptProps {
  lines: TranscriptLine[];
  currentIndex: number | null;
  onSelect: (positionS: number) => void;
}

export function Transcript({ lines, currentIndex, onSelect }: TranscriptProps): ReactNode {
  const { t } = useTranslation('incident');
  const styles = useStyles();
  const originalTexts = lines.map((line) => line.text);
  const translation = useTranslatableTexts(originalTexts, INCIDENT_LANGUAGE);

  if (lines.length === 0) {
    return (
      <AppText variant="detail" color="textSecondary" style={styles.empty}>
        {t('radio.noTranscript')}
      </AppText>
    );
  }
  return (
    <View style={styles.lines}>
      {lines.map((line, index) => {
        const isCurrent = index === currentIndex;
        return (
          <Touchable
            key={index}
            aria-selected={isCurrent}
            accessibilityHint={t('radio.playFromLine')}
            onPress={() => onSelect(line.startS)}
            style={[styles.line, isCurrent && styles.currentLine]}
          >
            <AppText variant="clock" color={isCurrent ? 'accentText' : 'textSecondary'}>
              {formatPosition(line.startS)}
            </AppText>
            <AppText color={isCurrent ? 'textPrimary' : 'textSecondary'} style={styles.text}>
              {translation.texts[index]}
            </AppText>
          </Touchable>
        );
      })}
      <TranslateButton translation={translation} appearance="text" />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  empty: { marginTop: SPACING.md },
  lines: { marginTop: SPACING.sm, marginBottom: -SPACING.sm },
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 11,
    borderRadius: RADII.control,
  },
  currentLine: { backgroundColor: applyOpacity(colors.accentText) },
  text: { flex: 1 },
}));
