import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { VirtualizedRow } from '../VirtualizedRow';
import { SCREEN_PADDING, ScreenFooter, useBottomInset } from './Screen';

interface ListScreenProps<Item> {
  header: ReactNode;
  footer?: ReactNode;
  /** Cards above the list. They scroll with it. */
  children?: ReactNode;
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
  /** Called near the end of the list, to load more items. */
  onEndReached?(): void;
}

/** A screen that ends in a virtualized group of rows. */
export function ListScreen<Item extends { id: string }>({
  header,
  footer,
  children,
  items,
  renderRow,
  onEndReached,
}: ListScreenProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View className="flex-1 bg-background">
      {header}
      <FlashList
        // FlashList stays blank when items return to a list that it has emptied.
        key={String(items.length === 0)}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <VirtualizedRow index={index} rowCount={items.length}>
            {renderRow(item)}
          </VirtualizedRow>
        )}
        ListHeaderComponent={
          <View className={children ? 'gap-3 pt-3.5 pb-3' : 'pt-3.5'}>{children}</View>
        }
        contentContainerStyle={{
          paddingHorizontal: SCREEN_PADDING,
          paddingBottom: SCREEN_PADDING + (footer ? 0 : bottomInset),
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
      />
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}
