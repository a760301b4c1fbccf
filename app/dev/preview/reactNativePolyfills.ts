import './reactNativeLayout.css';

import { BackHandler, Dimensions, TextInput } from 'react-native';

const TEXT_SIZES = { xs: 12, sm: 14, base: 16, lg: 18, xl: 20, '2xl': 24, '3xl': 28 };
/** Mirrors the limits that the Text component sets for its large variants. */
const MAX_FONT_SCALES: Record<string, number> = { xl: 1.6, '2xl': 1.6, '3xl': 1.4 };

/** Adds the parts of React Native that react-native-web lacks. */
export function installReactNativePolyfills({ fontScale }: { fontScale: number }): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  BackHandler.addEventListener = () => ({ remove: () => undefined });

  // A browser has no system text size.
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  for (const [name, size] of Object.entries(TEXT_SIZES)) {
    const scale = Math.min(fontScale, MAX_FONT_SCALES[name] ?? Infinity);
    document.documentElement.style.setProperty(`--text-${name}`, `${size * scale}px`);
  }
}
