import { pressControl, renderApp, type TestApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import EXPORT_VERSION_1 from '@/services/reports/exportVersion1.fixture.json';

let app: TestApp;

async function chooseFile(text: string): Promise<void> {
  app.adapters.filePicker.setNextFile(text);
  await pressControl(/^Choose a file/);
}

beforeEach(async () => {
  app = await renderApp();
  await pressControl('Track', 'tab');
  await pressControl(/^Reports/);
  await pressControl(/^Export and import/);
});

test('a free user exports everything as JSON', async () => {
  await pressControl(/^Everything/);

  expect(app.adapters.fileSharing.sharedFiles).toMatchObject([
    { name: 'sorrel-export-2027-01-15.json', mimeType: 'application/json' },
  ]);
});

test('a confirmed import says what it added', async () => {
  await chooseFile(JSON.stringify(EXPORT_VERSION_1));

  await pressControl('Import');

  expect(screen.getByText('12 records added and 1 updated.')).toBeOnTheScreen();
});

test('an import that adds nothing says that deleted records stay deleted', async () => {
  await chooseFile(
    JSON.stringify({ ...EXPORT_VERSION_1, records: { formatVersion: 1, collections: {} } }),
  );

  await pressControl('Import');

  expect(screen.getByText(/or you’ve since deleted it here\.$/)).toBeOnTheScreen();
});

test('a cancelled import adds nothing', async () => {
  await chooseFile(JSON.stringify(EXPORT_VERSION_1));

  await pressControl('Cancel');

  expect(app.services.database.bloodTests.listAll()).toEqual([]);
});

test('a foreign file gets a message', async () => {
  await chooseFile('{"steps":9000}');

  expect(screen.getByText('That isn’t a Sorrel export')).toBeOnTheScreen();
});
