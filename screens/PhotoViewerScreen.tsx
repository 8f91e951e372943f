import { ThemeProvider } from '@rneui/themed';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { isMissingResource } from '@/domain/apiError';
import { useIncident } from '@/hooks/incidents/useIncident';
import { useIsPremium } from '@/hooks/useIsPremium';
import type { RootScreenProps } from '@/lib/routes';
import { THEMES } from '@/lib/theme';

import { PhotoViewer } from './photoViewer/PhotoViewer';

/** Dark in both map styles. */
export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { incidentId, photoId } = route.params;
  const { data, error, refetch } = useIncident(incidentId);
  const isAvailable = useIsPremium() && !isMissingResource(error);
  return (
    <ThemeProvider theme={THEMES.dark}>
      <StatusBar style="light" />
      <Screen>
        <PhotoViewer
          photos={data && isAvailable ? data.photos : []}
          initialPhotoId={photoId}
          onRetry={() => void refetch()}
        />
      </Screen>
    </ThemeProvider>
  );
}
