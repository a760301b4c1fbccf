import { Button, type ButtonProps } from '@heroui/react';
import type { ReactElement } from 'react';

export function NoticeButton(props: ButtonProps): ReactElement {
  return (
    <Button
      variant="ghost"
      className="rounded-2xl text-current underline underline-offset-4"
      {...props}
    />
  );
}
