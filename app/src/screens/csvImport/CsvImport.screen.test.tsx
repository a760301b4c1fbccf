import { pressControl, renderApp, type TestApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

const WEIGHTS_CSV = 'Date,Weight (kg)\n2026-12-30,84.2\n2027-01-10,83';

let app: TestApp;

async function chooseFile(content: string | Uint8Array, byteCount?: number): Promise<void> {
  app.adapters.filePicker.setNextFile(content, { byteCount });
  await pressControl(/^(Choose a|Import another) file$/);
}

function listWeights() {
  return app.services.database.measurements.weight.listAll();
}

beforeEach(async () => {
  app = await renderApp();
  await pressControl('Settings');
  await pressControl(/CSV/);
});

afterEach(() => jest.restoreAllMocks());

test('the preview saves nothing', async () => {
  await chooseFile(WEIGHTS_CSV);

  expect(screen.getByRole('heading', { name: '2 new readings' })).toBeOnTheScreen();
  expect(listWeights()).toEqual([]);
});

test('a confirmed import saves the readings', async () => {
  await chooseFile(WEIGHTS_CSV);

  await pressControl('Import 2 readings');

  expect(screen.getByText('2 readings imported')).toBeOnTheScreen();
  expect(listWeights()).toMatchObject([{ value1: 84.2 }, { value1: 83 }]);
});

test('a second import of a file offers nothing', async () => {
  await chooseFile(WEIGHTS_CSV);
  await pressControl('Import 2 readings');

  await chooseFile(WEIGHTS_CSV);

  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
});

test('a rejected row is listed with its reason', async () => {
  await chooseFile(`${WEIGHTS_CSV}\n2027-01-11,830`);

  expect(screen.getByText('Row 4: left out')).toBeOnTheScreen();
  expect(screen.getByText('Weight “830” must be a number from 20 to 400 kg.')).toBeOnTheScreen();
});

test('the answers about the date order and the unit are both applied', async () => {
  await chooseFile('Date,Weight\n01/02/2026,200');

  await pressControl(/Month first/);
  await pressControl(/^Pounds/);
  await pressControl('Import 1 reading');

  expect(listWeights()).toMatchObject([{ localDate: '2026-01-02', value1: 90.718474 }]);
});

test('the answers about the date column, an ambiguous header and the person are all applied', async () => {
  await chooseFile(
    'Timestamp,Date,Name,Weight (kg),Sugar\n2027-01-14,2027-01-10,Anna,84.2,25\n2027-01-14,2027-01-11,Ben,91.5,31',
  );

  await pressControl(/^Date/);
  await pressControl(/^Something else/);
  await pressControl('Anna');
  await pressControl('Import 1 reading');

  expect(listWeights()).toMatchObject([{ localDate: '2027-01-10', value1: 84.2 }]);
});

test('a confirmed decimal comma keeps its decimals', async () => {
  await chooseFile('Date,Weight (kg),Mood\n2027-01-10,84,2');

  await pressControl(/^Yes, one number/);

  expect(screen.getByText(/Latest 84.2 kg/)).toBeOnTheScreen();
});

test('the unit question omits a unit in which the values are out of range', async () => {
  await chooseFile('Date,Weight\n2027-01-10,84');

  expect(screen.getByText('Pounds')).toBeOnTheScreen();
  expect(screen.queryByText('Stones')).toBeNull();
});

test('an error of the file picker is shown', async () => {
  jest.spyOn(app.adapters.filePicker, 'pickFile').mockRejectedValue(new Error('No provider'));

  await pressControl('Choose a file');

  expect(screen.getByText('The file picker didn’t open')).toBeOnTheScreen();
});

test('a corrected unit updates the preview', async () => {
  await chooseFile(WEIGHTS_CSV);

  await pressControl('lb', 'radio');

  expect(screen.getByText(/Latest 37.6 kg/)).toBeOnTheScreen();
});

test('an unknown column can be assigned', async () => {
  await chooseFile('Date,Ticker\n2027-01-10,64');

  await pressControl(/^Ticker/);
  await pressControl('Heart rate', 'radio');

  expect(screen.getByText(/Latest 64 bpm/)).toBeOnTheScreen();
});

test('a note from a file that is not Unicode is shown for checking', async () => {
  await chooseFile(
    Uint8Array.from('Date,Pulse,Note\n2027-01-10,64,Café', (character) => character.charCodeAt(0)),
  );

  expect(screen.getByText(/^“Café”/)).toBeOnTheScreen();
});

test('a file above 20 MiB is refused', async () => {
  await chooseFile(WEIGHTS_CSV, 20_971_521);

  expect(screen.getByText('That file is too large')).toBeOnTheScreen();
});

test('a file with more than 100,000 rows is refused', async () => {
  await chooseFile(WEIGHTS_CSV + '\n2027-01-11,83'.repeat(100_000));

  expect(screen.getByText(/up to 100,000 rows at a time/)).toBeOnTheScreen();
});

test('the result says that alcohol replaced an alcohol-free day', async () => {
  act(() => void app.services.habits.logAction('alcoholFree', '2027-01-10'));
  await chooseFile('Date,Alcohol units\n2027-01-10,3');

  await pressControl('Import 1 reading');

  expect(screen.getByText('1 alcohol-free day replaced')).toBeOnTheScreen();
});

test('a failed save is shown, and a retry completes the import', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await chooseFile(WEIGHTS_CSV);
  app.adapters.keyValueStoreFactory.failWritesAfter(0);
  await pressControl('Import 2 readings');
  expect(screen.getByText('The import didn’t finish')).toBeOnTheScreen();

  app.adapters.keyValueStoreFactory.allowWrites();
  await pressControl('Import 2 readings');

  expect(listWeights()).toHaveLength(2);
});
