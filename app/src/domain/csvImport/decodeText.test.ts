import { decodeText } from './decodeText';
import { runSteps } from './steps';

test.each([
  ['UTF-8', [0xef, 0xbb, 0xbf, 0xc3, 0xa9, 0xe2, 0x82, 0xac], false],
  ['UTF-16LE', [0xff, 0xfe, 0xe9, 0x00, 0xac, 0x20], false],
  ['UTF-16BE', [0xfe, 0xff, 0x00, 0xe9, 0x20, 0xac], false],
  ['Windows-1252', [0xe9, 0x80], true],
])('decodeText decodes %s', (_, bytes, isEncodingAssumed) => {
  expect(runSteps(decodeText(Uint8Array.from(bytes)))).toEqual({ text: 'é€', isEncodingAssumed });
});

test.each([
  ['a workbook', [0x50, 0x4b, 0x03, 0x04]],
  ['UTF-16 without a byte-order mark', [0x44, 0x00, 0x61, 0x00]],
])('decodeText rejects %s', (_, bytes) => {
  expect(() => runSteps(decodeText(Uint8Array.from(bytes)))).toThrow(
    expect.objectContaining({ code: 'notText' }),
  );
});

test('decodeText decodes a UTF-8 character that spans two chunks', () => {
  const text = '€'.repeat(20_000);

  expect(runSteps(decodeText(new TextEncoder().encode(text)))).toEqual({
    text,
    isEncodingAssumed: false,
  });
});
