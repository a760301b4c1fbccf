import { pressControl, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function openInsights({ isPro }: { isPro: boolean }) {
  await renderApp({
    async arrange({ services }) {
      for (const date of ['2026-09-01', '2027-01-10', '2027-01-11']) {
        services.habits.logAction('walk', date);
      }
      if (isPro) await services.pro.purchase();
    },
  });
  await pressControl('Track', 'tab');
  await pressControl(/^Insights/);
}

test('a free user sees the offer', async () => {
  await openInsights({ isPro: false });

  expect(screen.getByText('Insights is part of Pro')).toBeOnTheScreen();
});

test('a Pro user sees this period against the previous one', async () => {
  await openInsights({ isPro: true });

  expect(screen.getByText('You logged a habit on 2 days')).toBeOnTheScreen();
  expect(screen.getByText('1 day in the period before')).toBeOnTheScreen();
});

test('Previous period shows the preceding range', async () => {
  await openInsights({ isPro: true });

  await pressControl('Previous period');

  expect(screen.getByText('You logged a habit on 1 day')).toBeOnTheScreen();
});

test('a calendar day lists its habits', async () => {
  await openInsights({ isPro: true });

  await pressControl(/10 January: 1 habit/);

  expect(screen.getByText('30-min walk')).toBeOnTheScreen();
});
