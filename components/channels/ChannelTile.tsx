import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChannelSummary } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { getMonogram } from '@/domain/channels';
import { useColors } from '@/hooks/useColors';
import { applyOpacity, type ColorName, FONTS, RADII } from '@/lib/theme';

export const TILE_SIZE = { width: 76, height: 48 };

const NEWS_COLORS = ['sky', 'pink', 'amber', 'green', 'accentText'] as const;

/** Derives the colour from the name, so that a channel looks the same in every list. */
function getChannelColor({ kind, name }: ChannelSummary): ColorName {
  if (kind === 'cam') return 'teal';
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NEWS_COLORS[checksum % NEWS_COLORS.length] ?? NEWS_COLORS[0];
}

export function ChannelTile({ channel }: { channel: ChannelSummary }): ReactNode {
  const color = channel.active ? getChannelColor(channel) : 'textSecondary';
  const backgroundColor = applyOpacity(useColors()[color]);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      {channel.kind === 'cam' ? (
        <Icon name="cctv" color={color} size={22} />
      ) : (
        <AppText
          variant="bodyStrong"
          color={color}
          allowFontScaling={false}
          style={styles.monogram}
        >
          {getMonogram(channel.name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  monogram: { fontFamily: FONTS.extrabold },
});
