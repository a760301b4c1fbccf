import {
  advanceTimers,
  fillField,
  pressControl,
  renderApp,
  type TestApp,
} from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

async function openRecipes({ isPro }: { isPro: boolean }): Promise<TestApp> {
  const app = await renderApp({ arrange: ({ services }) => isPro && services.pro.purchase() });
  await pressControl(/^Learn/, 'tab');
  await pressControl(/^Recipes/);
  return app;
}

async function openMinestrone(): Promise<void> {
  await pressControl(/^Soups/);
  await pressControl(/^Minestrone/);
}

describe('without Pro', () => {
  beforeEach(() => openRecipes({ isPro: false }));

  test('the sample opens with its method', async () => {
    await pressControl(/^Free sample/);

    expect(screen.getByText(/^Mix the yoghurt, dill and lemon juice/)).toBeOnTheScreen();
  });

  test('a locked title opens Pro', async () => {
    await pressControl(/^Soups/);
    await pressControl('Minestrone, needs Pro');

    expect(screen.getByRole('button', { name: /^Unlock Pro/ })).toBeOnTheScreen();
  });

  test('the guide’s card offers Pro instead of the PDF', () => {
    expect(screen.getByRole('button', { name: 'See Sorrel Pro' })).toBeOnTheScreen();
    expect(screen.queryByText('Save or share the PDF')).toBeNull();
  });
});

describe('with Pro', () => {
  test('the guide reaches the share sheet as a PDF', async () => {
    const { adapters } = await openRecipes({ isPro: true });

    await pressControl('Save or share the PDF');

    expect(adapters.fileSharing.sharedFiles).toEqual([
      {
        name: 'Sorrel recipe guide.pdf',
        mimeType: 'application/pdf',
        content: await adapters.bundledFiles.readBytes('recipeGuide'),
      },
    ]);
  });

  test('a failure to read the guide shows a message', async () => {
    const { adapters } = await openRecipes({ isPro: true });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(adapters.bundledFiles, 'readBytes').mockRejectedValue(new Error('Disk full'));

    await pressControl('Save or share the PDF');

    expect(screen.getByText('The PDF didn’t open')).toBeOnTheScreen();
  });

  test('a recipe shows its allergens', async () => {
    await openRecipes({ isPro: true });

    await openMinestrone();

    expect(screen.getByText('Contains gluten, milk and celery.')).toBeOnTheScreen();
  });

  test('an ingredient can be ticked', async () => {
    await openRecipes({ isPro: true });
    await openMinestrone();

    await pressControl(/^Celery/, 'checkbox');

    expect(screen.getByRole('checkbox', { name: /^Celery/ })).toBeChecked();
  });

  test('a shared recipe is printed with its title', async () => {
    const { adapters } = await openRecipes({ isPro: true });
    await openMinestrone();

    await pressControl('Share as a PDF');

    expect(adapters.printing.sharedDocuments).toEqual([
      { name: 'minestrone.pdf', html: expect.stringContaining('<h2>Minestrone</h2>') },
    ]);
  });

  test('a refund locks the open recipe', async () => {
    const { adapters } = await openRecipes({ isPro: true });
    await openMinestrone();

    act(() => adapters.billing.refundPurchase());
    await advanceTimers();

    expect(screen.getByText('Every recipe comes with Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Method')).toBeNull();
  });
});

describe('search', () => {
  beforeEach(async () => {
    await openRecipes({ isPro: true });
    await pressControl('Search recipes');
  });

  test('finds a recipe by an ingredient', async () => {
    await fillField('Search recipes', 'cannellini rosemary');

    expect(screen.getByRole('button', { name: /^Minestrone/ })).toBeOnTheScreen();
  });

  test('offers every recipe after a query without results', async () => {
    await fillField('Search recipes', 'bacon');

    await pressControl('Show all recipes');

    expect(screen.getByText('100 recipes')).toBeOnTheScreen();
  });
});

describe('the meal plan', () => {
  beforeEach(async () => {
    await openRecipes({ isPro: true });
    await pressControl(/^A week of meals/);
  });

  test('opens on the current weekday', () => {
    expect(screen.getByRole('heading', { name: 'Friday' })).toBeOnTheScreen();
  });

  test('steps to the next day’s meals', async () => {
    await pressControl('Next day');

    expect(
      screen.getByRole('button', { name: /^Breakfast, Banana and oat pancakes/ }),
    ).toBeOnTheScreen();
  });
});
