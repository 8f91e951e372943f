/**
 * Draws MaterialCommunityIcons as signed distance fields in assets/map.
 * Usage: npx tsx dev/scripts/generateMapGlyphs.ts ICON_NAME...
 * Then list each new file in lib/map/glyphs.ts.
 */
import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import type TinySdfClass from '@mapbox/tiny-sdf';
import { chromium } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';

import { findChromium } from './prerequisites';

declare const TinySDF: typeof TinySdfClass;

const FONT_PATH =
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
const LIBRARY_PATH = 'node_modules/@mapbox/tiny-sdf/index.js';

/** Runs in the page. */
async function loadFont(base64Font: string): Promise<void> {
  document.fonts.add(await new FontFace('icons', `url(data:font/ttf;base64,${base64Font})`).load());
}

/** Runs in the page. Returns a base64 PNG whose alpha channel is the distance field. */
function drawGlyph(codePoint: number): string {
  const generator = new TinySDF({ fontFamily: 'icons', fontSize: 48, buffer: 12, radius: 16 });
  const { data, width, height } = generator.draw(String.fromCodePoint(codePoint));
  const image = new ImageData(width, height);
  data.forEach((distance, index) => image.data.set([255, 255, 255, distance], index * 4));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.putImageData(image, 0, 0);
  return canvas.toDataURL().replace('data:image/png;base64,', '');
}

async function generateGlyphs(iconNames: string[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  await page.addScriptTag({
    type: 'module',
    content: `${readFileSync(LIBRARY_PATH, 'utf8')}; globalThis.TinySDF = TinySDF;`,
  });
  await page.evaluate(loadFont, readFileSync(FONT_PATH, 'base64'));
  for (const iconName of iconNames) {
    const codePoint = (codePoints as Record<string, number>)[iconName];
    if (!codePoint) throw new Error(`MaterialCommunityIcons has no icon named ${iconName}`);
    writeFileSync(
      `assets/map/${iconName}.png`,
      await page.evaluate(drawGlyph, codePoint),
      'base64',
    );
  }
  await browser.close();
}

void generateGlyphs(process.argv.slice(2));
