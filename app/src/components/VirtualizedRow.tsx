import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Separator } from './ListGroup';

interface VirtualizedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One item of a virtualized list, drawn so that consecutive items look like a ListGroup. */
export function VirtualizedRow({ index, rowCount, children }: VirtualizedRowProps): ReactElement {
  return (
    <View
      className={cn(
        'bg-surface px-4',
        index === 0 && 'rounded-t-3xl pt-1',
        index === rowCount - 1 && 'rounded-b-3xl pb-1',
      )}
    >
      {index > 0 && <Separator />}
      {children}
    </View>
  );
}
