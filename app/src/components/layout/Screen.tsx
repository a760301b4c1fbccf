import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const SCREEN_PADDING = 16;
/** The space kept visible below a focused field. */
const FIELD_ERROR_HEIGHT = 72;

/** Returns the space that content must leave for the home indicator. A tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

interface ScreenFooterProps {
  children: ReactNode;
  onHeightChange?(height: number): void;
}

/** Holds a screen's main action, above the home indicator or the keyboard. */
export function ScreenFooter({ children, onHeightChange }: ScreenFooterProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        className="gap-1 bg-background px-4 pt-2"
        style={{ paddingBottom: bottomInset + 12 }}
        onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

interface ScreenProps {
  /** A Header or a TabHeader. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling column of cards that keeps the focused field above the keyboard and the footer. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: header ? 0 : top }}>
      {header}
      <KeyboardAwareScrollView
        // A hardware keyboard must be able to scroll a screen that has no control.
        tabIndex={0}
        bottomOffset={footerHeight + FIELD_ERROR_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          className="grow gap-3 px-4 pt-3.5"
          style={{ paddingBottom: SCREEN_PADDING + (footer ? 0 : bottomInset) }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </View>
  );
}
