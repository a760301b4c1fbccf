import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

export function Separator(): ReactElement {
  return <View className="h-px bg-separator" />;
}

/** A card of rows with a separator between each two. A child must not render null. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="gap-0 py-1">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
