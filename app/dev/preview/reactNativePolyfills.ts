import './reactNativeLayout.css';

import { BackHandler, TextInput } from 'react-native';

/** Adds the parts of React Native that react-native-web lacks. */
export function installReactNativePolyfills(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  BackHandler.addEventListener = () => ({ remove: () => undefined });
}
