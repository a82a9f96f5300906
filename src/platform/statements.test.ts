import assert from 'node:assert/strict';
import { test } from 'node:test';

import { keepingStatements } from './statements';

function setUp() {
  const live = new Set<object>();
  let compiled = 0;
  const statements = keepingStatements({
    execAsync: async () => {},
    async prepareAsync(source) {
      compiled++;
      const statement = {
        async executeAsync(params: unknown[]) {
          if (source === 'full') throw new Error('database or disk is full');
          return { changes: 1, getAllAsync: async () => params };
        },
        async finalizeAsync() {
          live.delete(statement);
          throw new Error('Error finalizing statement');
        },
      };
      live.add(statement);
      return statement;
    },
  });
  return { statements, live, compiled: () => compiled };
}

test('a statement that is in use all along is compiled once, and no more than 100 are kept', async () => {
  const { statements, live, compiled } = setUp();
  for (let n = 0; n < 300; n++) {
    assert.deepEqual(await statements.getAllAsync('often', [n]), [n]);
    await statements.runAsync(`once ${n}`, []);
  }
  assert.deepEqual([compiled(), live.size], [301, 100]);
  await statements.releaseAll();
  assert.equal(live.size, 0);
});

test('two calls at once never share a statement, and a fault keeps its cause', async () => {
  const { statements, live, compiled } = setUp();
  await Promise.all([1, 2].map((n) => statements.runAsync('same', [n])));
  await assert.rejects(statements.runAsync('full', []), /disk is full/);
  assert.deepEqual([compiled(), live.size], [3, 1]);
});
