import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { IconCaption } from '@/components/ui/IconCaption';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { PROVIDER_CREDITS } from '@/domain/translator';
import { MIN_TOUCH_SIZE, TEXT_VARIANTS } from '@/lib/theme';

const HIT_SLOP = (MIN_TOUCH_SIZE - TEXT_VARIANTS.caption.lineHeight) / 2;

/** ML Kit's terms require this wording, as a link, beside its translations. */
export function GoogleAttribution({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { system } = useServices();
  return (
    <Touchable
      role="link"
      hitSlop={HIT_SLOP}
      onPress={() => void system.openUrl(PROVIDER_CREDITS.google.url)}
      style={[styles.link, style]}
    >
      <IconCaption icon="google-translate" text="powered by Google Translate" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
