import { ThemeProvider } from '@rneui/themed';
import { type ReactNode, useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { PALETTES, RADII, SPACING, THEMES } from '@/lib/theme';
import { usePreferences } from '@/state/preferences';

import type { FakeServices } from '../services';
import { BillingControls } from './BillingControls';
import { PushBanner } from './PushBanner';
import { PushControls } from './PushControls';
import { TranslatorControls } from './TranslatorControls';

const TAG_LABEL = process.env.EXPO_PUBLIC_PROFILE === 'live' ? 'Live feeds' : 'Sample data';

/** The tag that marks a development build. A tap opens the controls of the stand-ins. */
export function ControlPanel({ services }: { services: FakeServices }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const mapStyle = usePreferences((preferences) => preferences.mapStyle);
  const top = Math.max(useSafeAreaInsets().top - SPACING.xs, 0);
  return (
    <ThemeProvider theme={THEMES[mapStyle]}>
      <Touchable
        hitSlop={SPACING.sm}
        onPress={() => setIsOpen(true)}
        style={[styles.tag, { top, backgroundColor: PALETTES[mapStyle].border }]}
      >
        <AppText variant="caption" color="textSecondary" style={styles.tagLabel}>
          {TAG_LABEL}
        </AppText>
      </Touchable>
      <PushBanner push={services.push} />
      <Modal visible={isOpen} animationType="slide" onRequestClose={() => setIsOpen(false)}>
        <Screen>
          <ScrollContent contentContainerStyle={styles.panel}>
            <AppText role="heading" variant="pageTitle">
              Stand-ins
            </AppText>
            <BillingControls billing={services.billing} />
            <PushControls push={services.push} />
            <TranslatorControls translator={services.translator} />
            <Button title="Back to the app" onPress={() => setIsOpen(false)} style={styles.close} />
          </ScrollContent>
        </Screen>
      </Modal>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
  },
  tagLabel: { fontSize: 9, lineHeight: 12 },
  panel: { paddingTop: SPACING.lg },
  close: { marginTop: SPACING.xl },
});
