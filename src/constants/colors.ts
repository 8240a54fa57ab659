const LIGHT_COLORS = {
  primary: '#007474',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3F1F0',
  header: '#007474',
  onHeader: '#FFFFFF',
  headerChip: '#005C5C',
  background: '#F6F8F8',
  surface: '#FFFFFF',
  text: '#1C1E21',
  textMuted: '#5A6466',
  border: '#E2E7E7',
  /** The boundary of an input or an unchecked control, at 3:1 or more. */
  outline: '#7F8B8D',
  fill: '#EDF1F1',
  accent: '#9A5B00',
  accentTint: '#FFF1D6',
  accentBorder: '#EBAA42',
  error: '#B00020',
  onError: '#FFFFFF',
  errorTint: '#FCE8EA',
  toast: '#1B2526',
  onToast: '#FFFFFF',
  toastAccent: '#FFDE9C',
  scrim: '#06141599',
  shadow: '#0A2A2B1F',
  artworkSkyTop: '#00494F',
  artworkSkyMiddle: '#066C6B',
  artworkSkyBottom: '#0B8480',
  artworkHillFar: '#075F61',
  artworkHillNear: '#045155',
  artworkSun: '#FFDE9C',
  artworkChip: '#003F44CC',
  onArtwork: '#FFFFFF',
  onArtworkMuted: '#D5EAE9',
  onSwatch: '#1C1E21',
};

/** The name of a single color; `highlight` and `swatch` are maps by highlight color. */
export type ColorRole = keyof typeof LIGHT_COLORS;

type HighlightPalette = Record<'yellow' | 'green' | 'blue' | 'pink', string>;

export type ThemeColors = Record<ColorRole, string> & {
  /** The background of a highlighted verse. */
  highlight: HighlightPalette;
  /** The saturated color that identifies a highlight in a picker or a list. */
  swatch: HighlightPalette;
};

export type ThemeName = 'light' | 'dark' | 'sepia';

const SWATCH_COLORS = { yellow: '#FFE566', green: '#A5D6A7', blue: '#90CAF9', pink: '#F4A6C0' };

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  light: {
    ...LIGHT_COLORS,
    highlight: { yellow: '#FFF3B0', green: '#D5F0D4', blue: '#D6E9FC', pink: '#FDE3EC' },
    swatch: SWATCH_COLORS,
  },
  dark: {
    primary: '#5CCFC7',
    onPrimary: '#062625',
    primaryTint: '#183837',
    header: '#1B2526',
    onHeader: '#E9EEEE',
    headerChip: '#2C393A',
    background: '#121819',
    surface: '#1B2526',
    text: '#E9EEEE',
    textMuted: '#A3B0B1',
    border: '#2C393A',
    outline: '#738283',
    fill: '#243031',
    accent: '#F5C46B',
    accentTint: '#3A2E14',
    accentBorder: '#A87F2F',
    error: '#FF8A80',
    onError: '#330805',
    errorTint: '#3D2020',
    toast: '#334344',
    onToast: '#FFFFFF',
    toastAccent: '#FFDE9C',
    scrim: '#000000B3',
    shadow: '#00000066',
    artworkSkyTop: '#0B2528',
    artworkSkyMiddle: '#123E3F',
    artworkSkyBottom: '#164A4A',
    artworkHillFar: '#103738',
    artworkHillNear: '#0C2C2E',
    artworkSun: '#FFDE9C',
    artworkChip: '#081F21CC',
    onArtwork: '#FFFFFF',
    onArtworkMuted: '#C9DAD9',
    onSwatch: '#1C1E21',
    highlight: { yellow: '#4A4218', green: '#1F4228', blue: '#1C3954', pink: '#4D2636' },
    swatch: SWATCH_COLORS,
  },
  sepia: {
    primary: '#6B4632',
    onPrimary: '#FBF0D9',
    primaryTint: '#F0E0C0',
    header: '#5C4033',
    onHeader: '#FBF0D9',
    headerChip: '#493328',
    background: '#FBF0D9',
    surface: '#FFF8E8',
    text: '#3F2B1B',
    textMuted: '#73593F',
    border: '#E6D7B8',
    outline: '#977F61',
    fill: '#F2E7D2',
    accent: '#8A5000',
    accentTint: '#F7E3B5',
    accentBorder: '#D39A3A',
    error: '#8B0000',
    onError: '#FFF8E8',
    errorTint: '#F7DCCB',
    toast: '#3F2B1B',
    onToast: '#FFF8E8',
    toastAccent: '#FFDE9C',
    scrim: '#24160B99',
    shadow: '#3F2B1B24',
    artworkSkyTop: '#3F2A20',
    artworkSkyMiddle: '#734C34',
    artworkSkyBottom: '#96643E',
    artworkHillFar: '#63412E',
    artworkHillNear: '#523627',
    artworkSun: '#FFDE9C',
    artworkChip: '#35221ACC',
    onArtwork: '#FFF8E8',
    onArtworkMuted: '#F0E0C0',
    onSwatch: '#1C1E21',
    highlight: { yellow: '#F7E28F', green: '#D5E6BC', blue: '#D3E0E4', pink: '#F5D0CB' },
    swatch: SWATCH_COLORS,
  },
};

/** Background and foreground pairs shared by tiles, pills and banners. */
export const TONES = {
  primary: { background: 'primaryTint', foreground: 'primary' },
  solid: { background: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'fill', foreground: 'textMuted' },
  error: { background: 'errorTint', foreground: 'error' },
} as const satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type Tone = keyof typeof TONES;
