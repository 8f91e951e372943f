import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { FONTS, SPACING } from '@/lib/theme';

import { layOutCountryLabels } from './countryLabels';
import { projectLocator } from './locatorGeometry';
import type { Point } from './projectGeometry';
import { getPinBox, SourcePin } from './SourcePin';
import type { Size } from './useLayoutSize';

/** Points per radian of longitude. */
const CITY_SCALE = 1200;
const COUNTRY_SCALE = 520;

/** Lets a name that is wider than estimated overhang its box instead of wrapping. */
const LABEL_OVERHANG = SPACING.lg;

interface LocatorOutlineProps extends Size {
  latitude: number;
  longitude: number;
  isApproximate: boolean;
  sourceCount: number;
  topInset: number;
  bottomInset: number;
}

/** Every prop is a primitive, so the projection is skipped when a parent re-renders. */
export const LocatorOutline = memo(function LocatorOutline({
  latitude,
  longitude,
  isApproximate,
  sourceCount,
  width,
  height,
  topInset,
  bottomInset,
}: LocatorOutlineProps): ReactNode {
  const colors = useColors();
  const { formatCountry } = useFormatters();

  const bounds = {
    left: SPACING.md,
    top: topInset + SPACING.sm,
    width: width - 2 * SPACING.md,
    height: height - topInset - bottomInset - 2 * SPACING.sm,
  };
  const pinPoint: Point = [width / 2, bounds.top + bounds.height / 2];
  const pinBox = getPinBox(pinPoint, isApproximate);
  const scale = isApproximate ? COUNTRY_SCALE : CITY_SCALE;
  const geometry = projectLocator({ latitude, longitude, pinPoint, width, height, scale });
  const labels = layOutCountryLabels(geometry.rings, { bounds, pinBox, formatCountry });

  return (
    <>
      <Svg width={width} height={height}>
        <Path d={geometry.landPath} fill={colors.land} />
        <Path
          d={geometry.borderPath}
          fill="none"
          stroke={colors.boundary}
          strokeWidth={0.8}
          strokeLinejoin="round"
        />
      </Svg>
      {labels.map(({ name, box }) => (
        <AppText
          key={name}
          variant="sectionLabel"
          color="textSecondary"
          align="center"
          allowFontScaling={false}
          style={[styles.label, box, { width: box.width + 2 * LABEL_OVERHANG }]}
        >
          {name}
        </AppText>
      ))}
      <SourcePin sourceCount={sourceCount} box={pinBox} />
    </>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    marginLeft: -LABEL_OVERHANG,
    fontFamily: FONTS.semibold,
    fontSize: 9.5,
    letterSpacing: 1,
    opacity: 0.85,
  },
});
