import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInForm } from './signIn';

const read = (server: string) => signInForm.shape.server.safeParse(server);

test('one server has one spelling', () => {
  for (const typed of [
    'backup.example.com',
    ' HTTPS://Backup.Example.com/ ',
    'https://backup.example.com:443',
  ])
    assert.equal(read(typed).data, 'https://backup.example.com');
  assert.equal(read('example.com:8443/haccp/').data, 'https://example.com:8443/haccp');
});

test('a loopback address with no scheme is http, as the server speaks it', () => {
  for (const typed of ['127.0.0.1:8080', 'localhost:8080', '[::1]:8080'])
    assert.equal(read(typed).data, `http://${typed}`);
  assert.equal(read('LocalHost:443').data, 'http://localhost:443');
  assert.equal(read('https://localhost:8443').data, 'https://localhost:8443');
  assert.equal(read('127.0.0.1.example.com').data, 'https://127.0.0.1.example.com');
});

test('http is for loopback only', () => {
  for (const typed of ['http://localhost:8080', 'http://127.0.0.1:8080', 'http://[::1]:8080'])
    assert.equal(read(typed).data, typed);
  for (const typed of [
    'http://example.com',
    'http://localhost.example.com',
    'http://127.0.0.1.example.com',
    'ftp://localhost',
  ])
    assert.match(read(typed).error!.message, /notHttps/);
});

test('what is not just an address is refused with an example', () => {
  for (const typed of ['https://', 'my server', 'quality@example.com', 'example.com/?a=1', 'example.com/#a'])
    assert.match(read(typed).error!.message, /notServerAddress/);
  assert.match(read(' ').error!.message, /noServer/);
});
