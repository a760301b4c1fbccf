import fc from 'fast-check';

import { parseInChunks, stringifyInChunks } from './jsonChunks';

const PARAMETERS = { seed: 1, numRuns: 200 };
const CHUNK_LENGTH = 65_536;

const parseText = (text: string) => parseInChunks(text, async () => undefined);

test('the chunks of stringifyInChunks join to the text of JSON.stringify', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      expect([...stringifyInChunks(value)].join('')).toBe(JSON.stringify(value));
    }),
    PARAMETERS,
  );
});

test('parseInChunks equals JSON.parse wherever a chunk ends', async () => {
  const value = {
    a: { '2027-01': [{ note: 'a\\"}], 😀', value1: -1.5e3 }, null], all: [] },
    b: true,
  };
  const text = JSON.stringify(value, null, 1);

  const values = await Promise.all(
    Array.from(text, (_, index) => parseText(' '.repeat(CHUNK_LENGTH - index) + text)),
  );

  expect(values).toEqual(Array.from(text, () => value));
});

test.each(['', '{', '{"a":[{"b":1}', '{"a":[{"b":1}]', '{"a":1} {"a":1}', '{"a":1}}'])(
  'parseInChunks rejects "%s"',
  async (text) => {
    await expect(parseText(text)).rejects.toThrow();
  },
);

test('parseInChunks rejects a space inside a number at the chunk length', async () => {
  const text = `${'{"value1":8'.padStart(CHUNK_LENGTH)} 0}`;

  await expect(parseText(text)).rejects.toThrow();
});

test('parseInChunks leaves Object.prototype unchanged by a __proto__ key in a later chunk', async () => {
  await parseText(`${'{"a":{}'.padStart(CHUNK_LENGTH)},"__proto__":{"isPolluted":true}}`);

  expect({}).not.toHaveProperty('isPolluted');
});

test('parseInChunks reports the parsed fraction after each chunk', async () => {
  const completeStep = jest.fn();

  await parseInChunks('{}'.padStart(CHUNK_LENGTH).padEnd(2 * CHUNK_LENGTH), completeStep);

  expect(completeStep.mock.calls).toEqual([[0.5], [1]]);
});
