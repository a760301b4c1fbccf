import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** Limits the title to the size of a tab's title, so that two lines hold it at 320 points. */
const MAX_TITLE_FONT_SCALE = 1.4;

export function HeaderSurface({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-3 rounded-b-3xl bg-surface px-4 pb-3"
      style={{ paddingTop: top + 6 }}
    >
      {children}
    </View>
  );
}

function BackButton({ onPress }: { onPress(): void }): ReactElement {
  return <IconButton icon={ChevronLeft} accessibleLabel="Back" onPress={onPress} />;
}

function NavigationBackButton(): ReactElement {
  const navigation = useNavigation();
  return <BackButton onPress={() => navigation.goBack()} />;
}

interface HeaderProps {
  title: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  /** Replaces the default, which returns to the previous screen and needs a navigator. */
  onBack?(): void;
}

/** The header of a screen above the tabs. */
export function Header({ title, actions, onBack }: HeaderProps): ReactElement {
  return (
    <HeaderSurface>
      {onBack ? <BackButton onPress={onBack} /> : <NavigationBackButton />}
      <Text
        variant="heading"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
    </HeaderSurface>
  );
}
