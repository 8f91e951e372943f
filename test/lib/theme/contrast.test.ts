import { PALETTES, TINT_OPACITY } from '@/lib/theme/colors';

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'red',
  'orange',
  'amber',
  'green',
  'sky',
  'teal',
  'pink',
] as const;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseChannels(color: string) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
}

function computeLuminance(channels: number[]) {
  return channels
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index]!, 0);
}

function computeTintContrast(textColor: string, baseColor: string) {
  const text = parseChannels(textColor);
  const tint = parseChannels(baseColor).map(
    (value, index) => value + (text[index]! - value) * TINT_OPACITY,
  );
  const luminances = [computeLuminance(text), computeLuminance(tint)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s', (_style, palette) => {
  test.each(TEXT_COLORS)('%s has a contrast of 4.5:1 on its tint over a card', (name) => {
    expect(computeTintContrast(palette[name], palette.surface)).toBeGreaterThanOrEqual(4.5);
  });
});
