import { createFakeServer } from '@dev/fakes/fakeServer';
import { fillField, pressControl, renderApp, type TestApp } from '@dev/testing/renderApp';
import type { TopicPage } from '@sorrel/api-client';
import { screen } from '@testing-library/react-native';

const SEARCH_LABEL = 'Search articles and questions';
const TOPIC_PAGE = {
  id: 'extra',
  title: 'An extra page',
  summary: 'Its summary',
  bodyMarkdown: 'Its body',
  sources: [],
  reviewedOn: null,
};

async function openLearn({
  arrange,
  page = TOPIC_PAGE,
}: { arrange?(app: TestApp): unknown; page?: TopicPage } = {}) {
  const server = createFakeServer({ getNow: () => new Date() });
  server.setTopics('R94.5', [page]);
  server.setTopics('K76.0', [page]);
  await renderApp({ arrange, server });
  await pressControl('Learn', 'tab');
}

test('a category leads to its articles', async () => {
  await openLearn();
  await pressControl(/^Hepatitis/);
  await pressControl(/^Hepatitis C/);
  expect(screen.getByText('Treatment cures more than 95 in 100 people.')).toBeOnTheScreen();
});

test('a question in the search results opens with its answer', async () => {
  await openLearn();
  await fillField(SEARCH_LABEL, 'ibuprofen');
  await pressControl('Can I take ibuprofen?');
  expect(screen.getByText(/^If you have cirrhosis, avoid it/)).toBeOnTheScreen();
});

test('a search without matches shows an empty state', async () => {
  await openLearn();
  await fillField(SEARCH_LABEL, 'xylophone');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('a search for a warning sign shows emergency advice', async () => {
  await openLearn();
  await fillField(SEARCH_LABEL, 'vomiting blood');
  expect(screen.getByText('This may need help now')).toBeOnTheScreen();
});

test('a Pro user sees no ad', async () => {
  await openLearn({ arrange: ({ services }) => services.pro.purchase() });
  expect(screen.queryByText(/^Ad ·/)).toBeNull();
});

test('Back from a related article returns to the first article', async () => {
  await openLearn();
  await pressControl('Start here');
  await pressControl(/^Your FIB-4 score/);
  await pressControl('Back');
  expect(screen.getByRole('heading', { name: 'Your liver blood test' })).toBeOnTheScreen();
});

test('a topic page under two of an article’s codes is listed once', async () => {
  await openLearn();
  await pressControl('Start here');
  expect(await screen.findAllByText('An extra page')).toHaveLength(1);
});

test('an offline article has no topic section', async () => {
  await openLearn({ arrange: ({ adapters }) => adapters.network.setOnline(false) });
  await pressControl('Start here');
  expect(screen.queryByText('More on this topic')).toBeNull();
});

test('an unreviewed page claims no review', async () => {
  await openLearn();
  await pressControl('Start here');
  await pressControl(/^An extra page/);
  expect(screen.queryByText(/^Reviewed/)).toBeNull();
});

test('a reviewed page shows its review date', async () => {
  await openLearn({ page: { ...TOPIC_PAGE, reviewedOn: '2027-01-04' } });
  await pressControl('Start here');
  await pressControl(/^An extra page/);
  expect(screen.getByText(/^Reviewed by a clinician on 4 Jan/)).toBeOnTheScreen();
});
