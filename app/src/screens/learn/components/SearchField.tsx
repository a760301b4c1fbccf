import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { InputBox } from '@/components/fields/InputBox';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { useIsLargeText } from '@/theme/useIsLargeText';

const LABEL = 'Search articles and questions';
const MAX_QUERY_LENGTH = 100;

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange(query: string): void;
}): ReactElement {
  return (
    <InputBox
      aria-label={LABEL}
      placeholder={useIsLargeText() ? 'Search' : 'Search the library'}
      className="rounded-3xl bg-surface"
      value={query}
      maxLength={MAX_QUERY_LENGTH}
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
