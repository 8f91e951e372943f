import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IncidentDetail } from '@/adapters/api/generated';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { INITIAL_PLAYBACK, reducePlayback, selectClip } from '@/domain/incidents/playback';
import { useMediaUrlRenewal } from '@/hooks/incidents/useIncident';
import { useIsForeground } from '@/hooks/useConnectivity';
import { SPACING } from '@/lib/theme';

import { AudioPlayer } from './AudioPlayer';
import { ClipCard } from './ClipCard';

/** Lists the clips. They share one playback state, so only one can play. */
export function RadioSection({ incident }: { incident: IncidentDetail }): ReactNode {
  const { t } = useTranslation('incident');
  const [playback, dispatch] = useReducer(reducePlayback, INITIAL_PLAYBACK);
  const renewUrls = useMediaUrlRenewal(incident.id);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { clips } = incident;
  const selectedClip = clips.find((clip) => clip.id === playback.clipId);

  useEffect(() => {
    if (!isFocused || !isForeground) dispatch({ type: 'pause' });
  }, [isFocused, isForeground]);

  async function handleError(clipId: string): Promise<void> {
    dispatch({ type: 'failed' });
    if (playback.hasRenewedUrl) return;
    const renewedClip = (await renewUrls())?.clips.find((clip) => clip.id === clipId);
    dispatch({ type: 'urlRenewed', clipId, url: renewedClip?.audioUrl ?? null });
  }

  return (
    <>
      <SectionHeader title={t('radio.title')} detail={t('radio.count', { count: clips.length })} />
      <View style={styles.clips}>
        {clips.map((clip) => (
          <ClipCard
            key={clip.id}
            clip={clip}
            playback={selectClip(playback, clip.id)}
            isExpanded={clip === (selectedClip ?? clips[0])}
            dispatch={dispatch}
          />
        ))}
      </View>
      {selectedClip && playback.url !== null && (
        <AudioPlayer
          key={playback.url}
          url={playback.url}
          command={playback.command}
          dispatch={dispatch}
          onError={() => void handleError(selectedClip.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ clips: { gap: SPACING.sm } });
