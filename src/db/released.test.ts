import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { everythingIn } from '../../test/support/phoneRecords';
import { newDataDir } from '../../test/support/server';
import { openSql } from '../../test/support/sqlite';
import { prepareDatabase } from './prepare';

const schemaOf = ({ raw }: ReturnType<typeof openSql>) =>
  raw.prepare('SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name').pluck().all();

for (const release of ['1.0.0']) {
  test(`a database written by ${release} opens whole, with the schema of a new one`, async () => {
    const copy = join(newDataDir(), 'records.db');
    copyFileSync(`test/fixtures/phone-${release}.db`, copy);
    const [released, fresh] = [openSql(copy), openSql()];
    await Promise.all([prepareDatabase(released), prepareDatabase(fresh)]);
    const expected = JSON.parse(readFileSync(`test/fixtures/phone-${release}.json`, 'utf8'));
    assert.deepEqual(await everythingIn(released), expected);
    assert.deepEqual(schemaOf(released), schemaOf(fresh), 'a released migration has been edited');
  });
}
