import { expect, test } from 'vitest';

import { html, renderMultilineText } from './html.ts';
import { renderPage } from './page.ts';

test('escapes markup in a value', () => {
  expect(String(html`<p>${'<b>hi</b> & bye'}</p>`)).toBe('<p>&lt;b&gt;hi&lt;/b&gt; &amp; bye</p>');
});

test('escapes quotes in an attribute value', () => {
  expect(String(html`<p title="${`" id='x`}"></p>`)).toBe('<p title="&quot; id=&#39;x"></p>');
});

test('escapes a nested template once', () => {
  const items = ['a&b', 'c'].map((text) => html`<i>${text}</i>`);

  expect(String(html`<p>${items}</p>`)).toBe('<p><i>a&amp;b</i><i>c</i></p>');
});

test('omits null, undefined and false, but not 0', () => {
  expect(String(html`${null}${undefined}${false}${0}`)).toBe('0');
});

test('renderMultilineText keeps line breaks', () => {
  expect(String(renderMultilineText('a<\r\nb\n'))).toBe('a&lt;<br />b');
});

test('renderPage escapes the title', () => {
  expect(renderPage({ title: '</title>', body: html`` })).toContain('&lt;/title&gt;');
});
