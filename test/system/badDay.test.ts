import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDatabase, type Sql } from '../../src/db/database';
import { saveProfile } from '../../src/db/profiles/wholeProfiles';
import { oldestDraft } from '../../src/db/readings/drafts';
import { pageOfReadings } from '../../src/db/readings/readings';
import { DAY_MS, type Clock } from '../../src/domain/basics/time';
import { aProfile, chilledItems } from '../support/builders';
import { createTestCore } from '../support/core';
import { openMeasure } from '../support/measuring';
import { createRandom } from '../support/random';

const READINGS = process.env.FULL ? 10_000 : 1000;
const GARBAGE = ['', '00', '0000a0', 'ffffffff', '0000c07f', '0000807f', '0000a04000'];
const NEVER = new Promise<never>(() => {});

function float32Hex(celsius: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeFloatLE(celsius);
  return bytes.toString('hex');
}

test(`${READINGS} readings through bad links, garbage, double taps, clock changes, failed writes and kills`, async (t) => {
  const random = createRandom(Number(process.env.SEED ?? 2027));
  const phone = await createTestCore();
  const { clock, sql: disk } = phone;
  const profile = aProfile({ items: chilledItems(Array.from({ length: 12 }, (_, n) => `Item ${n}`)) });
  await saveProfile(disk, profile);

  // What the test knows from its own actions, without asking the app.
  let food = 4000;
  let lastSent = NaN;
  let typed: number | null = null;
  const tapped = new Map<string, object>();
  const notes = new Map<string, string>();
  const drafted = new Set<string>();
  const cancelled = new Set<string>();
  const confirmed = new Set<string>();
  const happened: Record<string, number> = {};
  const note = (what: string) => (happened[what] = (happened[what] ?? 0) + 1);

  /** One life of the app. Once it is killed its timers never fire and its statements never return. */
  async function launch() {
    const life = { over: false };
    const kill = (when: string) => {
      note(`kill ${when}`);
      life.over = true;
      return NEVER;
    };
    const sql: Sql = {
      ...disk,
      async runAsync(source, params) {
        if (life.over) return NEVER;
        if (random.chance(0.01)) return kill('before a write');
        if (random.chance(0.03) && note('failed write')) throw new Error('disk full');
        const outcome = await disk.runAsync(source, params);
        const kept = await oldestDraft(disk);
        if (kept) drafted.add(kept.id);
        if (random.chance(0.01)) return kill('after a write');
        if (random.chance(0.01) && note('write that only seemed to fail')) throw new Error('I/O error');
        return outcome;
      },
    };
    const mortalClock: Clock = {
      ...clock,
      after: (ms, callback) => clock.after(ms, () => life.over || callback()),
    };
    const app = await openMeasure({ ...phone, db: createDatabase(sql), clock: mortalClock }, profile);
    await app.settings.change({ skipNotesOnPass: random.chance(0.3) });

    app.capture.store.subscribe(({ flow }, { flow: before }) => {
      if (flow === before || flow.step === 'idle') return;
      if (before.step === 'idle') {
        const value = typed ?? lastSent;
        const { user, subject } = app.chosen();
        tapped.set(flow.draft.id, {
          value,
          result: value >= 0 && value <= 5000 ? 'P' : 'F',
          source: typed === null ? 'probe' : 'manual',
          userName: user?.name,
          label: subject?.label,
          ...clock.now(),
        });
      }
      if (flow.step !== 'confirmed') return;
      assert.ok(!confirmed.has(flow.draft.id), 'confirmed twice');
      assert.ok(
        disk.raw.prepare('SELECT 1 FROM readings WHERE id = ?').get(flow.draft.id),
        'confirmed, but not on disk',
      );
      confirmed.add(flow.draft.id);
      if (flow.draft.note) notes.set(flow.draft.id, flow.draft.note);
    });
    return { ...app, life, kill };
  }

  let app = await launch();

  function actAsProbe() {
    const { probe } = app;
    if (random.chance(0.1)) food = random.pick([0, 5000, 5001, -1, 4999, random.below(9000) - 2000]);
    if (random.chance(0.02) && note('garbage')) return probe.sendPacket(random.pick(GARBAGE));
    if (random.chance(0.01) && note('dropped link')) return probe.dropLink();
    if (random.chance(0.003) && note('background')) return [false, true].forEach(app.foreground.set);
    // The event code of the button. The reading that follows it is the one to store.
    if (random.chance(0.1)) probe.sendPacket('0100', '45544942-4c55-4554-4845-524db87ad705');
    lastSent = food;
    probe.sendPacket(float32Hex(food / 1000));
  }

  function actAsCook() {
    const { capture, selection } = app;
    const flow = app.flow();
    if (flow.step === 'idle') {
      if (!app.chosen().user || random.chance(0.02)) app.chooseUser(random.pick(profile.users));
      if (!app.chosen().subject) selection.chooseItem(random.pick(profile.items).id);
      const { offers } = app.chosen();
      if (offers) selection.take(random.pick(offers));
      if (app.link.store.getState().status === 'lost') app.link.reconnect();
      if (random.chance(0.95)) return app.storeLive();
      app.storeManual((typed = random.below(7000)));
      typed = null;
    } else if (flow.draft.result === 'P' && random.chance(0.03)) {
      cancelled.add(flow.draft.id);
      capture.cancel();
    } else {
      // Any button at all, as a gloved hand would: those of other steps must do nothing.
      const preset = () => capture.saveNote('Discarded');
      const stray = [app.storeLive, capture.wait, capture.acknowledge, capture.skip];
      const fitting = {
        warning: [flow.step === 'warning' && flow.crossed ? capture.wait : capture.storeAnyway],
        note: [capture.skip, preset],
        notSaved: [capture.retry],
      };
      random.pick(random.chance(0.8) ? (fitting[flow.step as 'note'] ?? [capture.acknowledge]) : stray)();
    }
  }

  while (confirmed.size < READINGS) {
    actAsProbe();
    if (!app.life.over) actAsCook();
    if (random.chance(0.2) && note('double tap')) {
      await clock.advance(random.below(300));
      if (!app.life.over) actAsCook();
    }
    if (random.chance(0.01) && note('clock change')) {
      clock.wall.start += random.pick([-1, 1]) * random.below(7_200_000);
      clock.wall.offsetMin = random.pick([-300, -240, 0, 60]);
    }
    if (random.chance(0.003) && note('days off')) clock.wall.start += 3 * DAY_MS;
    await clock.advance(random.between(300, 1200));
    if (!app.life.over && random.chance(0.01)) void app.kill(`at ${app.flow().step}`);
    if (app.life.over) {
      const left = disk.raw.prepare('SELECT id FROM drafts').pluck().all();
      app.close();
      app = await launch();
      const flow = app.flow();
      assert.deepEqual(flow.step === 'note' ? [flow.draft.id] : [], left, 'a draft reopens its Note sheet');
    }
  }

  const readings = await pageOfReadings(disk, { profileId: profile.id }, READINGS * 2);
  const storedIds = new Set(readings.map(({ id }) => id));
  assert.equal(storedIds.size, readings.length);
  for (const { id, value, result, source, userName, label, instant, offsetMin, note } of readings) {
    assert.deepEqual({ value, result, source, userName, label, instant, offsetMin }, tapped.get(id));
    if (confirmed.has(id)) assert.equal(note, notes.get(id) ?? null, 'the confirmed note is the stored one');
  }
  assert.deepEqual(
    [...confirmed].filter((id) => !storedIds.has(id)),
    [],
  );
  const waiting = new Set(disk.raw.prepare('SELECT id FROM drafts').pluck().all());
  assert.deepEqual(
    [...drafted].filter((id) => !storedIds.has(id) && !cancelled.has(id) && !waiting.has(id)),
    [],
  );

  t.diagnostic(`${readings.length} stored; ${JSON.stringify(happened)}`);
  for (const step of ['idle', 'warning', 'note', 'confirmed'])
    assert.ok(happened[`kill at ${step}`], `no kill at ${step}`);
});
