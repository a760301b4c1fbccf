import { pressControl, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

test("the screen says that an iPhone's own backup includes the record", async () => {
  await renderApp();
  await pressControl('Settings');

  await pressControl(/^Privacy/);

  expect(screen.getByText(/^An iPhone’s own backup/)).toBeOnTheScreen();
});
