import { ThemeProvider } from '@rneui/themed';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChannelSummary } from '@/adapters/api/generated';
import { LiveBadge } from '@/components/channels/LiveBadge';
import { PlayGlyph } from '@/components/channels/PlayGlyph';
import { DottedWorld } from '@/components/outline/DottedWorld';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity, PALETTES, RADII, SPACING, THEMES } from '@/lib/theme';

const colors = PALETTES.dark;

interface FeaturedChannelProps {
  channel: ChannelSummary;
  caption: string;
  onPress: (channelId: string) => void;
}

/** Looks like a video, so it is dark in both styles. It loads no stream. */
export function FeaturedChannel({ channel, caption, onPress }: FeaturedChannelProps): ReactNode {
  return (
    <ThemeProvider theme={THEMES.dark}>
      <Touchable
        aria-label={`${caption}: ${channel.name}`}
        onPress={() => onPress(channel.id)}
        style={styles.card}
      >
        <View style={styles.world}>
          <DottedWorld />
        </View>
        <LinearGradient
          colors={[applyOpacity(colors.accentFill, 0.4), applyOpacity(colors.media, 0.6)]}
          start={{ x: 0.7, y: 0 }}
          end={{ x: 0.3, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.badgeRow}>{channel.isLive && <LiveBadge />}</View>
        <PlayGlyph />
        <View>
          <AppText variant="caption">{caption}</AppText>
          <AppText variant="title">{channel.name}</AppText>
        </View>
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 190,
    justifyContent: 'space-between',
    padding: 14,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  world: { position: 'absolute', inset: SPACING.sm, bottom: SPACING.xl },
  badgeRow: { minHeight: 40, alignItems: 'flex-start' },
});
