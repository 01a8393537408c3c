import { Platform } from 'react-native';

/** Every text colour keeps a contrast of 7:1 on the surfaces it is used with: officers read outdoors. */
export const colors = {
  brand: '#512DA8',
  brandPressed: '#3F2287',
  brandSoft: '#B39DDB',
  wash8: 'rgba(81, 45, 168, 0.08)',
  wash12: 'rgba(81, 45, 168, 0.12)',
  wash25: 'rgba(81, 45, 168, 0.25)',
  wordmark: '#2F276A',
  headerEnd: '#1976D2',
  white: '#FFFFFF',
  page: '#F0F2F5',
  field: '#F0F0F4',
  outline: '#767280',
  strip: '#F7F6FA',
  drawer: '#E5E2EC',
  selected: '#E1D4F7',
  hairline: '#E2E2E6',
  tabBar: 'rgba(237, 231, 246, 0.94)',
  frost: 'rgba(255, 255, 255, 0.86)',
  scrim: 'rgba(20, 14, 40, 0.45)',
  text: '#222222',
  secondary: '#4F4B5C',
  danger: '#8E1414',
  markerGreen: '#2E7D32',
  markerAmber: '#FB8C00',
  markerGrey: '#616161',
};

/** Pairs of ground and ink for banners, chips, discs and status cards. */
export const tones = {
  blocked: { background: '#A31515', color: colors.white },
  paid: { background: '#1B5E20', color: colors.white },
  fine: { background: '#EEF8EF', color: '#1B5E20' },
  alert: { background: '#FFF3E0', color: '#6B3A00' },
  caution: { background: '#FFC247', color: colors.text },
  error: { background: '#FFEBEE', color: colors.danger },
  brand: { background: colors.brand, color: colors.white },
  info: { background: '#EDE7F6', color: colors.wordmark },
  neutral: { background: colors.field, color: colors.secondary },
};

export const radii = { row: 10, card: 16, dialog: 20, pill: 999 };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 };

export const sizes = {
  target: 48,
  header: 60,
  wideHeader: 56,
  tabBar: 58,
  tabBarBottom: 20,
  tabBarInset: 40,
  rail: 216,
  drawer: 480,
  dialog: 440,
  column: 680,
  page: 1200,
  narrowBelow: 360,
  wideFrom: 900,
};

export const fonts = {
  body: Platform.select({ web: 'Inter, system-ui, sans-serif' }),
  wordmark: 'AdventPro-SemiBold',
};

const text = (fontSize, fontWeight, color, more) => ({ fontFamily: fonts.body, fontSize, fontWeight, color, ...more });

export const type = {
  title: text(19, '600', colors.text),
  figure: text(18, '700', colors.brand, { fontVariant: ['tabular-nums'] }),
  plate: text(28, '700', colors.text, { letterSpacing: 1.5 }),
  verdict: text(32, '800', colors.text),
  entry: text(32, '700', colors.text, { letterSpacing: 2 }),
  body: text(16, '400', colors.text),
  strong: text(16, '600', colors.text),
  secondary: text(14, '400', colors.secondary),
  label: text(14, '600', colors.secondary),
  section: text(13, '700', colors.secondary, { textTransform: 'uppercase', letterSpacing: 0.6 }),
  caption: text(12, '400', colors.secondary),
};

export const shadows = {
  soft: { boxShadow: '0 1px 4px rgba(20, 14, 40, 0.08)' },
  raised: { boxShadow: '0 4px 16px rgba(20, 14, 40, 0.18)' },
};
