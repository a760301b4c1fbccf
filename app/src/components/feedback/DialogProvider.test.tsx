import { advanceTimers, pressControl } from '@dev/testing/renderApp';
import { renderHook, screen } from '@testing-library/react-native';
import { HeroUINativeProvider } from 'heroui-native/provider';
import { act } from 'react';

import { DialogProvider, useConfirm } from './DialogProvider';

async function requestDialogs(...titles: string[]) {
  const { result } = renderHook(useConfirm, {
    wrapper: ({ children }) => (
      <HeroUINativeProvider config={{ devInfo: { stylingPrinciples: false } }}>
        <DialogProvider>{children}</DialogProvider>
      </HeroUINativeProvider>
    ),
  });
  let answers: Promise<boolean>[] = [];
  act(() => {
    answers = titles.map((title) => result.current({ title, body: 'Body', confirmLabel: 'Yes' }));
  });
  await advanceTimers();
  return answers;
}

test('a second request waits until the first is answered', async () => {
  const answers = await requestDialogs('First', 'Second');
  expect(screen.queryByText('Second')).toBeNull();

  await pressControl('Yes');
  await pressControl('Cancel');

  expect(await Promise.all(answers)).toEqual([true, false]);
});

test('a repeated request shows one dialog', async () => {
  const answers = await requestDialogs('Delete', 'Delete');

  await pressControl('Yes');

  expect(await Promise.all(answers)).toEqual([true, false]);
});
