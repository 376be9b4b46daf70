const darkPalette = {
  background: '#1A1A1A',
  surface: '#2A2A2A',
  /** Sheets, dialogs and controls that float over a map or a picture. */
  elevated: '#2A2A2A',
  border: '#3A3A3C',
  inputBorder: '#7C7C80',
  text: '#FFFFFF',
  textSecondary: '#AEAEB2',
  inverse: '#FFFFFF',
  onInverse: '#1A1A1A',
  accent: '#FF9500',
  onAccent: '#1A1A1A',
  accentText: '#FF9500',
  accentSoft: '#3D2E18',
  success: '#30D158',
  successSoft: '#193522',
  danger: '#FF6961',
  dangerSoft: '#3A1F1E',
  backdrop: 'rgba(0, 0, 0, 0.64)',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

const lightPalette: Palette = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  elevated: '#FFFFFF',
  border: '#E5E5E5',
  inputBorder: '#8A8A8E',
  text: '#1A1A1A',
  textSecondary: '#4F4F54',
  inverse: '#1A1A1A',
  onInverse: '#FFFFFF',
  accent: '#FF9500',
  onAccent: '#1A1A1A',
  accentText: '#8A4000',
  accentSoft: '#FFF3E0',
  success: '#0F6130',
  successSoft: '#EAF8EE',
  danger: '#A61B14',
  dangerSoft: '#FFF3F2',
  backdrop: 'rgba(0, 0, 0, 0.48)',
};

export const palettes = { dark: darkPalette, light: lightPalette };

export type ThemeName = keyof typeof palettes;

export const dropKindColors = {
  collectible: '#FF9500',
  quiz: '#5AA9FF',
  showcase: '#B78CFF',
  moment: '#FF7A96',
};

/** Colors that are equal in both themes: artwork, QR codes and overlays on pictures. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  charcoal: '#1A1A1A',
  grey: '#6E6E73',
  scrim: 'rgba(26, 26, 26, 0.8)',
  live: '#30D158',
  userPosition: '#0A84FF',
  coinEdge: '#E07B0C',
  coinRim: '#FFC233',
  coinFace: '#FFA51F',
  coinStar: '#FFF3D1',
};

/** Illustration colors that hold on both backgrounds. */
export const illustrationColors = {
  paper: '#FFF1DB',
  paperShade: '#F2D5A7',
  slate: '#565A6B',
  slateShade: '#3E4150',
  mist: '#AEB4C8',
  orange: '#FF9500',
  orangeShade: '#E07B0C',
  yellow: '#FFC233',
  green: '#30C060',
  blue: dropKindColors.quiz,
  purple: dropKindColors.showcase,
  pink: dropKindColors.moment,
  ink: '#1A1A1A',
};

/** Gradient stops and silhouette color of drawn covers and picture fallbacks. */
export const artworkGradients = [
  { light: '#FFB340', dark: '#E2502B', shade: '#5A1708' },
  { light: '#6F7BFF', dark: '#35208F', shade: '#120B3B' },
  { light: '#4CD1A0', dark: '#0E7A6B', shade: '#04302E' },
  { light: '#FF8FA3', dark: '#B0307A', shade: '#420C35' },
  { light: '#62C2FF', dark: '#1F5CC4', shade: '#0A2152' },
  { light: '#C79BFF', dark: '#6A35C9', shade: '#250E52' },
] as const;

/** Appends an alpha channel to a `#RRGGBB` color; `opacity` is in the range 0–1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}
