import { Image } from 'expo-image';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScenePhotoDetail } from '@/adapters/api/generated';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { useMediaUrlRenewal } from '@/hooks/incidents/useIncident';

const FADE_IN_MS = 150;

interface PhotoImageProps {
  photo: ScenePhotoDetail;
  size: 'thumbnail' | 'full';
  onSettled?: (hasFailed: boolean) => void;
}

/** Fills its parent. It keeps its first signed URL, and takes a newer one only after a failure. */
export function PhotoImage({ photo, size, onSettled }: PhotoImageProps): ReactNode {
  const { apiUrl } = useServices();
  const renewUrls = useMediaUrlRenewal(photo.incidentId);
  const latestUrl = size === 'full' ? photo.url : photo.thumbnailUrl;
  const [{ url, hasFailed }, setAttempt] = useState({ url: latestUrl, hasFailed: false });
  const hasRenewedUrl = useRef(false);

  if (hasFailed && url !== latestUrl) setAttempt({ url: latestUrl, hasFailed: false });

  function handleError(): void {
    setAttempt({ url, hasFailed: true });
    onSettled?.(true);
    if (!hasRenewedUrl.current) void renewUrls();
    hasRenewedUrl.current = true;
  }

  if (hasFailed) {
    return (
      <View style={[styles.image, styles.placeholder]}>
        <Icon name="image-off-outline" size={size === 'full' ? 48 : 22} color="textSecondary" />
      </View>
    );
  }
  return (
    <Image
      testID={`photo-${size}`}
      source={{ uri: `${apiUrl}${url}`, cacheKey: `${photo.id}-${size}` }}
      draggable={false}
      transition={FADE_IN_MS}
      onLoad={() => onSettled?.(false)}
      onError={handleError}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
