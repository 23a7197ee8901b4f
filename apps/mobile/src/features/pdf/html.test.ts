import { html } from './html';

test('escapes markup characters in interpolated text', () => {
  expect(html`${`<b>&"'`}`.markup).toBe('&lt;b&gt;&amp;&quot;&#39;');
});

test('does not escape a nested fragment twice', () => {
  const items = ['a&b', 'c'].map((text) => html`<i>${text}</i>`);

  expect(html`<b>${items}</b>`.markup).toBe('<b><i>a&amp;b</i><i>c</i></b>');
});

test('renders null and false as nothing, and 0 as a digit', () => {
  expect(html`${null}${false}${0}`.markup).toBe('0');
});
