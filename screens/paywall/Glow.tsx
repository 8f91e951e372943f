import { useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

const GLOW_HEIGHT = 300;
const PEAK_OPACITIES = { dark: 0.6, light: 0.24 };

export function Glow(): ReactNode {
  const { colors, mode } = useTheme().theme;
  const opacity = PEAK_OPACITIES[mode];
  return (
    <Svg width="100%" height={GLOW_HEIGHT} style={styles.glow} aria-hidden>
      <Defs>
        <RadialGradient id="paywallGlow">
          <Stop offset={0} stopColor={colors.accentFill} stopOpacity={opacity} />
          <Stop offset={0.55} stopColor={colors.accentFill} stopOpacity={opacity * 0.3} />
          <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx="50%" cy={0} rx="100%" ry={GLOW_HEIGHT} fill="url(#paywallGlow)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
