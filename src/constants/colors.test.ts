import { THEME_COLORS, TONES, type ColorRole } from './colors';

function parseChannels(color: string) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

function calculateLuminance(channels: number[]) {
  const [red = 0, green = 0, blue = 0] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, backgroundChannels: number[]) {
  const luminances = [parseChannels(foreground), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendColors(translucentColor: string, background: string) {
  const alpha = parseInt(translucentColor.slice(7), 16) / 255;
  const backgroundChannels = parseChannels(background);
  return parseChannels(translucentColor).map(
    (value, index) => value * alpha + (backgroundChannels[index] ?? 0) * (1 - alpha),
  );
}

function combineRoles(foregrounds: ColorRole[], backgrounds: ColorRole[]) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })));
}

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...combineRoles(
    ['text', 'textMuted', 'primary', 'accent', 'error'],
    ['background', 'surface', 'fill', 'primaryTint'],
  ),
  ...combineRoles(['text'], ['accentTint', 'errorTint']),
  ...combineRoles(['onHeader'], ['header', 'headerChip']),
  ...combineRoles(['onError'], ['error']),
  ...combineRoles(['onToast', 'toastAccent'], ['toast']),
  ...combineRoles(['onArtwork', 'onArtworkMuted', 'artworkSun'], ['artworkSkyTop', 'artworkSkyMiddle']),
];

describe.each(Object.entries(THEME_COLORS))('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has 4.5:1 contrast for $foreground on $background', ({ foreground, background }) => {
    expect(calculateContrast(colors[foreground], parseChannels(colors[background]))).toBeGreaterThan(4.5);
  });

  it.each(Object.entries(colors.highlight))(
    'has 4.5:1 contrast for text on a %s highlight',
    (_key, color) => {
      expect(calculateContrast(colors.text, parseChannels(color))).toBeGreaterThan(4.5);
    },
  );

  it('has 4.5:1 contrast for a button that overlaps the sun', () => {
    const background = blendColors(colors.artworkChip, colors.artworkSun);
    expect(calculateContrast(colors.onArtwork, background)).toBeGreaterThan(4.5);
  });

  it('has 3:1 contrast for the outline of a control', () => {
    expect(calculateContrast(colors.outline, parseChannels(colors.background))).toBeGreaterThan(3);
  });
});
