import { createContext, useContext } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

export const DARK = {
  background: '#070d0c',
  surface: '#111b1a',
  divider: '#263432',
  outline: '#5d716d',
  text: '#f1f0e8',
  muted: '#9db0ac',
  accent: '#5fe0c5',
  accentWash: '#12332d',
  bass: '#c3a9ff',
  danger: '#ff9b8c',
  wood: '#33221a',
  woodEdge: '#1e130e',
  inlay: '#6b6258',
  fretWire: '#a8a398',
  string: '#d3d6d2',
  woundString: '#cfa86e',
  barre: '#cfccbf',
  capo: '#e0b76a',
  ghost: '#b3a595',
  ghostRoot: '#4fc4ab',
  ghostBass: '#b39af0',
};

export type Colors = typeof DARK;
export type Role = keyof Colors;

export const LIGHT: Colors = {
  background: '#fcfbf7',
  surface: '#f0f1ea',
  divider: '#d5d9d1',
  outline: '#74827d',
  text: '#13201d',
  muted: '#4a5a56',
  accent: '#00665a',
  accentWash: '#d5efe7',
  bass: '#5b35b8',
  danger: '#a8261a',
  wood: '#f0dfb9',
  woodEdge: '#e4cc99',
  inlay: '#d4b97f',
  fretWire: '#8d8a80',
  string: '#5d5a52',
  woundString: '#80602c',
  barre: '#4a5a56',
  capo: '#8a4700',
  ghost: '#6f6a58',
  ghostRoot: '#1f7d6e',
  ghostBass: '#7558bd',
};

export const Theme = createContext<Colors>(DARK);

export function useColors(): Colors {
  return useContext(Theme);
}

/** Makes a hook for styles that use colours. They are built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (color: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const color = useColors();
    if (!sheets.has(color)) sheets.set(color, StyleSheet.create(build(color)));
    return sheets.get(color)!;
  };
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const size = {
  touch: 44,
  radius: 4,
  /** A wider browser window centres the app. */
  maxWidth: 1366,
  /** The widest that a list, a form or a sheet gets. */
  column: 600,
  header: 48,
} as const;

export const opacity = { pressed: 0.55, disabled: 0.35 } as const;

export const type = {
  chord: { fontSize: 32, fontWeight: '600' },
  title: { fontSize: 22, fontWeight: '600' },
  body: { fontSize: 16, fontWeight: '500' },
  action: { fontSize: 15, fontWeight: '600' },
  caption: { fontSize: 13, fontWeight: '500' },
  section: { fontSize: 12, fontWeight: '700', letterSpacing: 1.4, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

/** How far text follows the phone's text size at all. */
export const MAX_TEXT_SCALE = 2;

/** How far text follows the phone's text size where it sits in a row of controls. */
export const MAX_CONTROL_TEXT_SCALE = 1.3;

/** The same where a small phone has no room to spare. */
export const TIGHT_TEXT_SCALE = 1.1;

/** Svg text in a browser would otherwise be set in a serif. */
export const boardFont = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, sans-serif' });

/** For tablature, whose columns must line up. */
export const MONO_FONTS = 'Menlo, Consolas, monospace';
export const monoFont = Platform.select({ ios: 'Menlo', android: 'monospace', web: MONO_FONTS });

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  stack: { gap: space.s },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  hidden: { display: 'none' },
  centred: { textAlign: 'center' },
});
