import assert from 'node:assert/strict';
import { test } from 'node:test';

import { mailtoLink } from './mail';

test('addresses, subject and body stay text in a mailto link', () => {
  const to = ['a?bcc=b%40example.net&x=#@example.com', 'zoë+qa@example.org'];
  const link = new URL(mailtoLink({ to, subject: 'Fish & Chips?cc=x', body: '100%\n#2' }));
  assert.deepEqual(link.pathname.split(',').map(decodeURIComponent), to);
  assert.deepEqual(
    [...link.searchParams],
    [
      ['subject', 'Fish & Chips?cc=x'],
      ['body', '100%\r\n#2'],
    ],
  );
});

test('a damaged character does not stop the mail, and a whole one is kept', () => {
  const link = new URL(mailtoLink({ to: [], subject: '🍲 \uD83C', body: '' }));
  assert.equal(link.searchParams.get('subject'), '🍲 \uFFFD');
});
