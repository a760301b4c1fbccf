import { cn } from 'heroui-native/utils';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useIsLargeText } from '@/theme/useIsLargeText';

import { InputBox } from '../fields/InputBox';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  accessibleLabel: string;
  /** Shortened to "Search" at a large text size. */
  placeholder: string;
  query: string;
  autoFocus?: boolean;
  className: string;
  onChange(query: string): void;
}

export function SearchField({
  accessibleLabel,
  placeholder,
  query,
  autoFocus,
  className,
  onChange,
}: SearchFieldProps): ReactElement {
  return (
    <InputBox
      aria-label={accessibleLabel}
      placeholder={useIsLargeText() ? 'Search' : placeholder}
      className={cn('rounded-3xl', className)}
      value={query}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChange}
      trailing={
        query === '' ? (
          <Icon icon={Search} color="muted" />
        ) : (
          <Pressable
            aria-label="Clear search"
            className="-mr-3 size-11 items-center justify-center"
            onPress={() => onChange('')}
          >
            <Icon icon={X} />
          </Pressable>
        )
      }
    />
  );
}
