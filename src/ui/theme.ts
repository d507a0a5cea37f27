import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

export const lightColors = {
  background: '#F6F4EF',
  surface: '#FFFFFF',
  track: '#E6E2D9',
  outline: '#858B85',
  text: '#1F2421',
  muted: '#5E655F',
  accent: '#1F5F5B',
  onAccent: '#FFFFFF',
  tint: '#E3EEEC',
  past: '#B03A26',
  soon: '#8A5A00',
  ok: '#2C6E49',
  soonBar: '#AD6E00',
  pastTint: '#F9EAE6',
};

type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  background: '#141716',
  surface: '#202523',
  track: '#343B38',
  outline: '#747D77',
  text: '#ECEEEA',
  muted: '#A3ABA5',
  accent: '#7CCBC2',
  onAccent: '#0C2321',
  tint: '#223634',
  past: '#FF9580',
  soon: '#F0BC5E',
  ok: '#7FCF9F',
  soonBar: '#F0BC5E',
  pastTint: '#412C28',
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** True when the phone's text is so large that columns have to stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.25;
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { control: 12, card: 16, round: 999 };
export const MIN_TOUCH_SIZE = 44;

export const textStyles = StyleSheet.create({
  figure: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  detail: { fontSize: 14, lineHeight: 21 },
  detailStrong: { fontSize: 14, lineHeight: 21, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 18 },
});

/** The few arrangements that every screen uses. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: space.m },
  tightStack: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  footer: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
  margins: { paddingHorizontal: space.l },
  page: { paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.l },
});
