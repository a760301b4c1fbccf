import { Dimensions } from 'react-native';

const TEXT_SIZES = { xs: 12, sm: 14, base: 16, lg: 18, xl: 20, '2xl': 24, '3xl': 28 };
/** Mirrors the limits that the Text component sets for its large variants. */
const MAX_FONT_SCALES: Record<string, number> = { xl: 1.6, '2xl': 1.6, '3xl': 1.4 };

let currentFontScale = 1;

// react-native-web reports a fontScale of 1 after each resize. This listener precedes the app's.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentFontScale;
});

/** Emulates the system text size, which a browser lacks. */
export function applyFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  for (const [name, size] of Object.entries(TEXT_SIZES)) {
    const scale = Math.min(fontScale, MAX_FONT_SCALES[name] ?? Infinity);
    document.documentElement.style.setProperty(`--text-${name}`, `${size * scale}px`);
  }
  // The first read initializes the dimensions, and would otherwise discard the scale.
  Dimensions.get('window');
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
