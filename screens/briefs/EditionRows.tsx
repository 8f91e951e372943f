import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BriefPreview } from '@/adapters/api/generated';
import { BriefNotice } from '@/components/briefs/BriefNotice';
import { EditionMetaLine } from '@/components/briefs/EditionMetaLine';
import { Headline } from '@/components/translation/Headline';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { GENERATED_TEXT_LANGUAGE } from '@/domain/generatedText';
import { useEditionDate } from '@/hooks/briefs/useEditionDate';
import { useIsPremium } from '@/hooks/useIsPremium';
import { joinDetails } from '@/lib/formatters';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';

import { UnreadMark } from './UnreadMark';

interface EditionRowProps {
  brief: BriefPreview;
  onPress: (brief: BriefPreview) => void;
}

export function DailyBriefRow({ brief, onPress }: EditionRowProps): ReactNode {
  const { t } = useTranslation('briefs');
  const styles = useStyles();
  const isPremium = useIsPremium();

  if (brief.status !== 'written') {
    return (
      <Touchable onPress={() => onPress(brief)} style={styles.daily}>
        <BriefNotice status={brief.status} kind={brief.kind} />
      </Touchable>
    );
  }
  return (
    <Touchable onPress={() => onPress(brief)} style={styles.daily}>
      <View style={styles.line}>
        <View style={styles.text}>
          <EditionMetaLine brief={brief} />
        </View>
        <UnreadMark brief={brief} />
      </View>
      {isPremium ? (
        brief.summary !== null && (
          <Headline text={brief.summary} language={GENERATED_TEXT_LANGUAGE} />
        )
      ) : (
        <View style={styles.line}>
          <Icon name="lock" size={16} color="accentText" />
          <AppText variant="headline" style={styles.text}>
            {t('locked.row')}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function WeeklyDigestRow({ brief, onPress }: EditionRowProps): ReactNode {
  const { t } = useTranslation('briefs');
  const styles = useStyles();
  const isPremium = useIsPremium();
  const { shortDate } = useEditionDate(brief);
  return (
    <Touchable onPress={() => onPress(brief)} style={[styles.line, styles.weekly]}>
      <Icon name="calendar-week-outline" size={18} color="textSecondary" />
      <AppText color="textSecondary" style={[styles.text, styles.weeklyText]}>
        {joinDetails([t('kind.weekly'), shortDate])}
      </AppText>
      <UnreadMark brief={brief} />
      <Icon name={isPremium ? 'chevron-right' : 'lock'} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  daily: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  weekly: { paddingVertical: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
  weeklyText: { fontSize: 14, lineHeight: 20 },
}));
