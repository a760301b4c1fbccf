import { html } from './html';

test('html escapes an interpolated string', () => {
  expect(html`<p>${`<5 mg & "fasting" isn't`}</p>`.markup).toBe(
    '<p>&lt;5 mg &amp; &quot;fasting&quot; isn&#39;t</p>',
  );
});

test('html escapes the strings of nested templates once', () => {
  const items = ['a&b', 'c'].map((text) => html`<i>${text}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><i>a&amp;b</i><i>c</i></p>');
});

test('html inserts 0 and omits null, undefined and false', () => {
  expect(html`${0}${null}${undefined}${false}`.markup).toBe('0');
});
