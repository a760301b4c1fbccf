import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the screens from screen readers for as long as the calling sheet is mounted. */
export function useHideScreens(): void {
  const setOpenCount = use(SetOpenCountContext);
  useEffect(() => {
    setOpenCount?.((count) => count + 1);
    return () => setOpenCount?.((count) => count - 1);
  }, [setOpenCount]);
}

/** Renders sheets above `children`. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        {/* Not collapsable: a view that appears with `aria-hidden` would re-parent the native screens. */}
        <View className="flex-1" collapsable={false} aria-hidden={openCount > 0}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenCountContext>
  );
}
