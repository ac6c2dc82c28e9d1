import { markup } from './html.js';

test('escapes interpolated text', () => {
  expect(String(markup`<p>${'Cắt & Gội <VIP> "5"'}</p>`)).toBe('<p>Cắt &amp; Gội &lt;VIP&gt; &quot;5&quot;</p>');
});

test('does not escape a nested template again', () => {
  expect(String(markup`<ul>${['a&b'].map((item) => markup`<li>${item}</li>`)}</ul>`)).toBe('<ul><li>a&amp;b</li></ul>');
});

test('renders zero, but not null or false', () => {
  expect(String(markup`${0}${null}${false}`)).toBe('0');
});
