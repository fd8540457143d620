import { expect, test } from 'vitest';
import { html } from './html';

test('escapes a text value', () => {
  expect(html`<b title="${'"'}">${'<i>&'}</b>`.markup).toBe('<b title="&quot;">&lt;i&gt;&amp;</b>');
});

test('escapes a nested template once', () => {
  expect(html`${['<', '>'].map((text) => html`<b>${text}</b>`)}`.markup).toBe(
    '<b>&lt;</b><b>&gt;</b>',
  );
});

test('omits absent values and keeps zero', () => {
  expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
});
