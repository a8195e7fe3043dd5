/** The only place where a colour is spelt out. NativeWind, Paper, the navigator, charts and reports read it. */
const light = {
  canvas: '#FBFCFD',
  drawer: '#F6F8FA',
  surface: '#FFFFFF',
  field: '#F0F3F7',
  line: '#E0E5EB',
  ink: '#111827',
  muted: '#454545',
  faint: '#606060',
  accent: '#5B4CCC',
  'accent-tint': '#EEF2FF',
  danger: '#B42323',
  'danger-tint': '#FDE6E6',
  warning: '#8A5300',
  'warning-tint': '#FFF4DB',
  success: '#0F7440',
  'success-tint': '#E8F9ED',
  info: '#1D56B8',
  'info-tint': '#E8F0FF',
  'heat-low': '#BFF2D0',
  'heat-medium': '#FFE2A8',
  'heat-high': '#FBBFBF',
};

const dark: typeof light = {
  canvas: '#000000',
  drawer: '#0D0D0D',
  surface: '#0D0D0D',
  field: '#1A1A1A',
  line: '#2B2B2B',
  ink: '#F5F5F5',
  muted: '#BBBBBB',
  faint: '#919191',
  accent: '#9486FB',
  'accent-tint': '#1A1733',
  danger: '#F59A9A',
  'danger-tint': '#2A1A1A',
  warning: '#FFC366',
  'warning-tint': '#332B1A',
  success: '#5BDF9E',
  'success-tint': '#122E25',
  info: '#8DB6FF',
  'info-tint': '#101F40',
  'heat-low': '#0A4230',
  'heat-medium': '#57420F',
  'heat-high': '#5E1010',
};

export const palettes = { light, dark };

/** The same in both themes. White text reaches 4.5:1 on the brand and on every phase. */
export const fixedColors = {
  brand: '#5B4CCC',
  white: '#FFFFFF',
  scrim: '#00000080',
  shadow: '#11182729',
  transparent: 'transparent',
  plan: '#5B4CCC',
  do: '#0073CB',
  check: '#0E8345',
  act: '#BF530A',
  // The light theme's status colours are dark for the sake of text, and look muddy as an area.
  'success-bar': '#1BA35A',
  'warning-bar': '#F5A82E',
};

export const gradient = ['#5B4CCC', '#6347C2', '#8056D1'] as const;

export type ColorName = keyof typeof light | keyof typeof fixedColors;

/** The style of what floats above the page. Nothing else casts a shadow. */
export const floating = { boxShadow: `0 4px 14px ${fixedColors.shadow}` };
