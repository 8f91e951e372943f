import { ThemeProvider } from '@rneui/themed';
import { type ReactNode, useState } from 'react';

import type { ChannelSummary } from '@/adapters/api/generated';
import { THEMES } from '@/lib/theme';

import { StreamPlayer } from './StreamPlayer';

/**
 * Gives each channel and each retry a new player, so that the stream is requested again and no
 * error carries over. The player is dark in both styles.
 */
export function ChannelPlayer({ channel }: { channel: ChannelSummary }): ReactNode {
  const [reloadCount, setReloadCount] = useState(0);
  const [isMuted, setIsMuted] = useState(false);
  return (
    <ThemeProvider theme={THEMES.dark}>
      <StreamPlayer
        key={`${channel.id} ${channel.streamUrl} ${reloadCount}`}
        channel={channel}
        isMuted={isMuted}
        onMutedChange={setIsMuted}
        onReload={() => setReloadCount(reloadCount + 1)}
      />
    </ThemeProvider>
  );
}
