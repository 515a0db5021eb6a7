// axe cannot compute contrast over gradients, so these tests composite the worst-case backgrounds.
import { CATEGORY_COLORS } from '@hourwick/core/model';
import { processColor } from 'react-native';

import { colors, glows, MAX_GLOW_OPACITY } from '.';

const WCAG_AA_RATIO = 4.5;

function parseColor(color) {
  const argb = processColor(color);
  return { alpha: (argb >>> 24) / 255, channels: [16, 8, 0].map((shift) => ((argb >>> shift) & 255) / 255) };
}

function compositeOver(background, { alpha, channels }) {
  return {
    alpha: 1,
    channels: channels.map((value, index) => alpha * value + (1 - alpha) * background.channels[index]),
  };
}

function getLuminance({ channels }) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const getContrastRatio = (lighter, darker) => (getLuminance(lighter) + 0.05) / (getLuminance(darker) + 0.05);

it.each([colors.text, colors.muted, colors.danger, ...Object.values(CATEGORY_COLORS)])(
  'text in %s meets WCAG AA on a card over the centre of every glow',
  (textColor) => {
    for (const glowColor of Object.values(glows).flat()) {
      const background = compositeOver(parseColor(colors.ground), {
        ...parseColor(glowColor),
        alpha: MAX_GLOW_OPACITY,
      });
      const card = compositeOver(background, parseColor(colors.frost));
      expect(getContrastRatio(parseColor(textColor), card)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
    }
  },
);

it('text on the accent colour meets WCAG AA', () => {
  expect(getContrastRatio(parseColor(colors.accent), parseColor(colors.onAccent))).toBeGreaterThanOrEqual(
    WCAG_AA_RATIO,
  );
});
