import { Raleway_600SemiBold } from '@expo-google-fonts/raleway/600SemiBold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import { StyleSheet, type TextStyle } from 'react-native';

export const fontAssets = { Raleway_600SemiBold, Raleway_700Bold };

// Raleway takes no `fontWeight`: Android would fall back to the system font.
function createHeadingStyle(fontFamily: keyof typeof fontAssets, fontSize: number): TextStyle {
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * 1.28),
    fontVariant: ['lining-nums'],
  };
}

export const textRoles = StyleSheet.create({
  display: createHeadingStyle('Raleway_700Bold', 34),
  title: createHeadingStyle('Raleway_700Bold', 26),
  heading: createHeadingStyle('Raleway_600SemiBold', 18),
  /** A case's label. In Raleway, a zero looks like the letter O. */
  identifier: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '700', fontVariant: ['tabular-nums'] },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 14, lineHeight: 19 },
  /** For tiles and charts only. */
  micro: { fontSize: 12, lineHeight: 16 },
});

export type TextRole = keyof typeof textRoles;
