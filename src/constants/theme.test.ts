import { type ColorName, PALETTES, TONES } from './theme';

const TEXT_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...Object.values(TONES),
  { foreground: 'text', background: 'background' },
  { foreground: 'textMuted', background: 'background' },
  { foreground: 'textMuted', background: 'surface' },
  { foreground: 'textMuted', background: 'accentTint' },
  { foreground: 'accentText', background: 'surface' },
  { foreground: 'onDanger', background: 'danger' },
  { foreground: 'toastText', background: 'toastBackground' },
  { foreground: 'toastAction', background: 'toastBackground' },
];

/** WCAG 2 relative luminance of #RRGGBB. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)(
    'keeps 4.5:1 for $foreground on $background',
    ({ foreground, background }) => {
      const values = [foreground, background].map((name) => getLuminance(palette[name]) + 0.05);

      expect(Math.max(...values) / Math.min(...values)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
