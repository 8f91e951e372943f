import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import thumbnails from '@/assets/geography/regions.json';
import { useColors } from '@/hooks/useColors';
import { RADII } from '@/lib/theme';

interface RegionThumbnailProps {
  regionId: keyof typeof thumbnails.regions;
  size: number;
}

export function RegionThumbnail({ regionId, size }: RegionThumbnailProps): ReactNode {
  const colors = useColors();
  const { regionPath, surroundingPath } = thumbnails.regions[regionId];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        overflow: 'hidden',
        borderRadius: RADII.control,
        backgroundColor: colors.water,
      }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${thumbnails.size} ${thumbnails.size}`}>
        <Path d={surroundingPath} fill={colors.land} />
        <Path d={regionPath} fill={colors.accentText} fillOpacity={0.55} />
      </Svg>
    </View>
  );
}
