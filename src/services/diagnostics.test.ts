import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';

import * as fc from 'fast-check';

import { anOfferedFile, fileBytes } from '../../test/support/checklistFiles';
import { createImporter } from '../../test/support/checklistServices';
import { createTestCore } from '../../test/support/core';
import { createFakeCrashReporter } from '../../test/support/crashReporter';
import { createMemoryStorage } from '../../test/support/devices';
import { settle } from '../../test/support/fakeClock';
import { createDiagnostics } from './diagnostics';
import { createSettings } from './settings';

async function launch(optedIn: boolean, reporter = createFakeCrashReporter()) {
  const settings = await createSettings(createMemoryStorage(), 'C');
  await settings.change({ diagnostics: optedIn });
  const diagnostics = createDiagnostics(reporter, settings);
  await settle();
  return { reporter, settings, diagnostics };
}

const everythingIn = (value: unknown) => inspect(value, { showHidden: true, depth: null });

test('a report holds its code and the frames of the fault, and nothing else of it', async () => {
  const { reporter, diagnostics } = await launch(true);
  function readBadItem() {
    return Object.assign(new TypeError('Item SECRET has no limit', { cause: 'SECRET' }), { body: 'SECRET' });
  }
  diagnostics.report('import_failed', readBadItem());
  await settle();

  assert.equal(reporter.errors[0]?.message, 'import_failed');
  assert.match(reporter.errors[0].stack!, /^Error: import_failed\n +at readBadItem /);
  assert.doesNotMatch(everythingIn(reporter.errors), /SECRET/);
});

test('a failed import is reported without the name of its bad item', async () => {
  const { reporter, diagnostics } = await launch(true);
  const { choose } = createImporter({ ...(await createTestCore()), report: diagnostics.report });
  const items = [{ label: 'SECRET', low: 10, high: 5, unit: 'C' }];
  const review = await choose(anOfferedFile(fileBytes({ profile: { name: 'SECRET' }, items })));
  await settle();

  assert.match(everythingIn(review), /SECRET/);
  assert.equal(reporter.errors.length, 1);
  assert.doesNotMatch(everythingIn(reporter.errors), /SECRET/);
});

test('no message leaks, however much it looks like a stack', async () => {
  const { reporter, diagnostics } = await launch(true);
  const piece = fc.constantFrom('SECRET', '\n', ': ', 'Error', '    at SECRET (file.js:1:2)', '\r\n', '');
  const faults = fc.sample(fc.array(piece), { seed: 1, numRuns: 200 }).flatMap((pieces) => {
    const message = pieces.join('');
    const reworded = new Error(message);
    void reworded.stack;
    reworded.message = 'Reworded';
    return [new Error(message), reworded, message, { message, stack: message }];
  });
  for (const fault of faults) {
    diagnostics.report('handled', fault);
    reporter.crash(fault);
  }
  await settle();

  assert.equal(reporter.errors.length, faults.length * 2);
  assert.doesNotMatch(everythingIn(reporter.errors), /SECRET/);
});

test('nothing from before the opt-in is kept for sending', async () => {
  const { reporter, settings, diagnostics } = await launch(false);
  diagnostics.report('before', new Error());
  reporter.crash(new Error());

  await settings.change({ diagnostics: true });
  diagnostics.report('after', new Error());
  await settle();

  assert.equal(reporter.collecting, true);
  assert.deepEqual(
    reporter.errors.map(({ message }) => message),
    ['after'],
  );
});

test('a launch without the opt-in turns off a reporter that came back on, and empties it', async () => {
  const restored = Object.assign(createFakeCrashReporter(), { collecting: true, errors: [new Error()] });
  await launch(false, restored);
  assert.deepEqual([restored.collecting, restored.errors], [false, []]);
});

test("a launch with the opt-in keeps the last run's crash", async () => {
  const { reporter } = await launch(
    true,
    Object.assign(createFakeCrashReporter(), { errors: [new Error()] }),
  );
  assert.deepEqual([reporter.collecting, reporter.errors.length], [true, 1]);
});

test('collection stays off when the old reports could not be discarded', async () => {
  const { reporter, settings } = await launch(false);
  reporter.discardUnsent = () => Promise.reject(new Error('unreachable'));
  await settings.change({ diagnostics: true });
  await settle();
  assert.equal(reporter.collecting, false);
});

test('quick changes of mind end on the last one', async () => {
  const { reporter, settings } = await launch(false);
  void settings.change({ diagnostics: true });
  void settings.change({ diagnostics: false });
  await settle();
  assert.equal(reporter.collecting, false);
});
