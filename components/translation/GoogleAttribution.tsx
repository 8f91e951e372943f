import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { PROVIDER_CREDITS } from '@/domain/translator';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';

const ICON_SIZE = 16;

/** ML Kit's terms require this wording, as a link, beside its translations. */
export function GoogleAttribution({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { system } = useServices();
  return (
    <Touchable
      role="link"
      hitSlop={(MIN_TOUCH_SIZE - ICON_SIZE) / 2}
      onPress={() => void system.openUrl(PROVIDER_CREDITS.google.url)}
      style={[styles.link, style]}
    >
      <Icon name="google-translate" size={ICON_SIZE} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        powered by Google Translate
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
