import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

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

interface HeaderProps {
  title: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  /** Replaces the default, which returns to the previous screen. */
  onBack?(): void;
}

/** The header of a screen above the tabs. */
export function Header({ title, actions, onBack }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <IconButton
        icon={ChevronLeft}
        accessibleLabel="Back"
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Text variant="heading" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {actions}
    </HeaderSurface>
  );
}
