import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { aProfile, NOON } from '../../../test/support/builders';
import { createRandom } from '../../../test/support/random';
import { activeOnly, type Cooling, type FoodItem, type Profile } from '../profile/profile';
import { allGroups } from '../checklist/group';
import type { Edit } from './edit';
import { editFor } from './editFor';
import { projectProfile, projectVersions } from './project';
import { editOfDocument } from './frozen';

const anItem = (label: string, high = 8000, id: string = randomUUID()): FoodItem => ({
  id,
  label,
  low: 0,
  high,
  unit: 'C',
  active: true,
});

/** The edits that one phone has seen. */
function aPhone(profileId: string, ...seen: Edit[][]) {
  const phoneId = randomUUID();
  const phone = {
    edits: seen.flat(),
    profile: () => projectProfile(profileId, phone.edits),
    save(profile: Profile, minute: number, origin?: string) {
      const author = { instant: NOON + minute * 60_000, offsetMin: 0, phoneId, ...(origin && { origin }) };
      const edit = editFor(profile, phone.edits, author);
      if (edit) phone.edits = [...phone.edits, edit];
      return phone;
    },
    change: (minute: number, change: (profile: Profile) => Partial<Profile>) =>
      phone.save({ ...phone.profile(), ...change(phone.profile()) }, minute),
    set: (minute: number, label: string, fields: Partial<FoodItem>) =>
      phone.change(minute, ({ items }) => ({
        items: items.map((item) => (item.label === label && item.active ? { ...item, ...fields } : item)),
      })),
    add: (minute: number, item: FoodItem) =>
      phone.change(minute, ({ items }) => ({ items: [...items, item] })),
  };
  return phone;
}

const NOW = { instant: NOON + 3_600_000, offsetMin: 0 };
const kitchen = aProfile({ items: [anItem('Milk'), anItem('Ham')] });
const created = aPhone(kitchen.id).save(kitchen, 0).edits;
const twoPhones = () => [aPhone(kitchen.id, created), aPhone(kitchen.id, created)] as const;
const together = (...phones: { edits: Edit[] }[]) => aPhone(kitchen.id, ...phones.map(({ edits }) => edits));
const highs = (phone: ReturnType<typeof aPhone>) =>
  activeOnly(phone.profile().items).map(({ label, high }) => `${label} ${high / 1000}`);

test('a saved profile comes back as it was, and saving it again writes nothing', () => {
  const cooling = { from: 57_222, stages: [{ to: 8000, minutes: 360 }] };
  const full = aProfile({
    items: [{ ...anItem('Stock'), group: 'Pots', ask: 'Which?', cooling }],
    groups: [{ id: randomUUID(), name: 'Pots', times: [420], days: [1, 2] }],
  });
  const phone = aPhone(full.id).save(full, 0);
  assert.deepEqual(phone.profile(), { ...full, revision: 1 });
  assert.equal(phone.save(phone.profile(), 1).edits.length, 1);
  const [plain] = phone
    .set(2, 'Stock', { group: undefined, ask: undefined, cooling: undefined })
    .profile().items;
  assert.deepEqual(plain, anItem('Stock', 8000, plain!.id));
});

test('changes to different entries and different fields all stand', () => {
  const [a, b] = twoPhones();
  a.set(1, 'Milk', { high: 5000 }).add(2, anItem('Oysters'));
  b.set(3, 'Milk', { label: 'Whole milk' }).add(4, anItem('Fish'));
  assert.deepEqual(highs(together(a, b)), ['Whole milk 5', 'Ham 8', 'Oysters 8', 'Fish 8']);
  assert.equal(together(a, b).profile().conflicts, undefined);
});

test("adding an entry does not undo another phone's sorting", () => {
  const [a, b] = twoPhones();
  a.change(1, ({ items }) => ({ items: [...items].reverse() }));
  b.add(2, anItem('Fish'));
  assert.deepEqual(highs(together(a, b)), ['Ham 8', 'Milk 8', 'Fish 8']);
});

test('for one field the later edit wins, and one made after seeing another is the later on any clock', () => {
  const [a, b] = twoPhones();
  a.set(9, 'Milk', { label: 'Cream' });
  b.set(1, 'Milk', { label: 'Kefir' });
  const both = together(a, b);
  assert.deepEqual(highs(both), ['Cream 8', 'Ham 8']);
  assert.deepEqual(highs(both.set(-500, 'Cream', { label: 'Skyr', high: 9000 })), ['Skyr 9', 'Ham 8']);
});

test('of two limits in conflict the tighter holds, until someone who saw both changes it', () => {
  const [a, b] = twoPhones();
  a.set(1, 'Milk', { high: 5000 });
  b.set(2, 'Milk', { low: 1000, high: 7000 });
  const both = together(a, b);
  const { items, conflicts } = both.profile();
  assert.deepEqual([items[0]!.low, items[0]!.high, conflicts], [1000, 5000, [items[0]!.id]]);
  both.set(3, 'Milk', { high: 6000 });
  assert.deepEqual([highs(both)[0], both.profile().conflicts], ['Milk 6', undefined]);
});

test('a cold and a hot limit have nothing in common, so the later holds and the conflict is told', () => {
  const [a, b] = twoPhones();
  a.set(1, 'Milk', { high: 5000 });
  b.set(2, 'Milk', { low: 63_000, high: 300_000 });
  const { items, conflicts } = together(a, b).profile();
  assert.deepEqual([items[0]!.low, items[0]!.high, conflicts?.length], [63_000, 300_000, 1]);
});

test('of two cooling rules in conflict the shorter holds, and it ends at the high limit', () => {
  const [a, b] = twoPhones();
  a.set(1, 'Ham', { cooling: { stages: [{ to: 8000, minutes: 90 }] } });
  b.set(2, 'Ham', { high: 5000, cooling: { stages: [{ to: 5000, minutes: 240 }] } });
  assert.deepEqual(together(a, b).profile().items[1]!.cooling, { stages: [{ to: 5000, minutes: 90 }] });
});

test("a conflict of cooling rules loosens neither phone's start, first stage or total time", () => {
  const rule = (from: number, first: number, total: number) => ({
    from,
    stages: [
      { to: 21_000, minutes: first },
      { to: 8000, minutes: total },
    ],
  });
  const merged = (ours: Cooling | undefined, theirs: Cooling | undefined) => {
    const seen = aPhone(kitchen.id, created).set(1, 'Ham', { cooling: rule(57_000, 120, 360) }).edits;
    const [a, b] = [aPhone(kitchen.id, seen), aPhone(kitchen.id, seen)];
    a.set(2, 'Ham', { cooling: ours });
    b.set(3, 'Ham', { cooling: theirs });
    return together(a, b).profile().items[1]!.cooling;
  };
  const within = (minutes: number) => ({ stages: [{ to: 8000, minutes }] });
  assert.deepEqual(merged(rule(63_000, 60, 360), rule(57_000, 120, 300)), rule(63_000, 60, 300));
  assert.deepEqual(merged(rule(57_000, 90, 360), within(240)), rule(57_000, 90, 240));
  assert.deepEqual(merged(rule(57_000, 100, 360), within(90)), { from: 57_000, ...within(90) });
  assert.deepEqual(merged(within(400), undefined), within(400));
});

test('what was removed does not come back when another phone edits it', () => {
  const [a, b] = twoPhones();
  a.change(1, () => ({ items: [kitchen.items[1]!], recipients: [], notes: [] }));
  b.set(2, 'Milk', { high: 4000 }).change(3, ({ notes }) => ({ notes: [...notes].reverse() }));
  const both = together(a, b);
  assert.deepEqual([highs(both), both.profile().recipients, both.profile().notes], [['Ham 8'], [], []]);
});

test('an item that both phones add is one, and stays one when it is renamed', () => {
  const [a, b] = twoPhones();
  const [ours, theirs] = [anItem('Rice'), anItem(' rice', 5000)];
  const both = together(a.add(1, ours), b.add(2, theirs));
  assert.deepEqual(highs(both).slice(2), [' rice 5']);
  both.set(3, ' rice', { label: 'Basmati' });
  assert.deepEqual([highs(both).slice(2), both.profile().sameAs], [['Basmati 5'], { [theirs.id]: ours.id }]);
});

test('an item renamed to the name of a removed one keeps its own limits', () => {
  const [a] = twoPhones();
  a.set(1, 'Milk', { high: 2000 }).set(2, 'Milk', { active: false }).set(3, 'Ham', { label: 'Milk' });
  assert.deepEqual(highs(a), ['Milk 8']);
});

test("an old file, joined to its kitchen, overrides none of the kitchen's edits", () => {
  const [a] = twoPhones();
  a.set(1, 'Milk', { label: 'Whole milk', high: 5000 }).set(2, 'Ham', { active: false });
  a.add(3, anItem('Eggs', 9000));
  const file = aProfile({ items: [anItem('Ham'), anItem('Eggs', 4000), anItem('Milk'), anItem('Fish')] });
  const imported = aPhone(file.id).save(file, 9, 'import');
  const joined = together(a, imported);
  assert.deepEqual(highs(joined), ['Whole milk 5', 'Eggs 9', 'Fish 8']);
  assert.deepEqual([joined.profile().users.length, joined.profile().notes.length], [2, 2]);
});

test('joined profiles have one item of each name, whatever its group, but a hot and a cold soup are two', () => {
  const [a] = twoPhones();
  a.add(1, anItem('Soup'));
  const other = aProfile({
    items: [
      { ...anItem('Milk'), group: 'Dairy' },
      { ...anItem('Soup', 90_000), low: 63_000 },
    ],
  });
  for (const origin of ['import', undefined]) {
    const joined = together(a, aPhone(other.id).save(other, 9, origin));
    assert.deepEqual(highs(joined), ['Milk 8', 'Ham 8', 'Soup 8', 'Soup (2) 90']);
  }
});

test('a name that a joined import had is free for a new item once it has been renamed', () => {
  const file = aProfile({ items: [anItem('Rice')] });
  const joined = together(aPhone(file.id).save(file, 9, 'import'), { edits: created });
  joined.set(10, 'Rice', { label: 'Basmati' }).add(11, anItem('Rice', 5000));
  assert.deepEqual(highs(joined), ['Milk 8', 'Ham 8', 'Basmati 8', 'Rice 5']);
});

test('copies from 1.0.0 conflict, so the tighter limit holds and no item is lost', () => {
  const [milk, ham] = kitchen.items as [FoodItem, FoodItem];
  const tightened = editOfDocument({ ...kitchen, items: [{ ...milk, high: 5000 }, ham, anItem('Oysters')] });
  const later = editOfDocument({ ...kitchen, updatedAt: NOON + 1 });
  assert.deepEqual(highs(aPhone(kitchen.id, [tightened, later])), ['Milk 5', 'Ham 8', 'Oysters 8']);

  const edited = aPhone(kitchen.id, [tightened]).set(-1, 'Ham', { label: 'Gammon', high: 9000 });
  assert.equal(
    highs(together(edited, { edits: [later] }))[1],
    'Gammon 9',
    'the later copy only repeats the old value',
  );
});

test('the versions in force over a time are the one at its start and each that followed', () => {
  const [a] = twoPhones();
  a.add(10, anItem('Fish')).set(20, 'Milk', { high: 5000 }).set(30, 'Ham', { active: false });
  const versions = projectVersions(kitchen.id, a.edits, [NOON + 15 * 60_000, NOON + 25 * 60_000], NOW);
  assert.deepEqual(
    versions.map(({ since, profile }) => [(since - NOON) / 60_000, profile.items.map(({ high }) => high)]),
    [
      [10, [8000, 8000, 8000]],
      [20, [5000, 8000, 8000]],
    ],
  );
  assert.deepEqual(projectVersions(kitchen.id, a.edits, [0, NOON - 1], NOW), []);
});

test('an edit made on a clock that was a year ahead is in force today', () => {
  const [a] = twoPhones();
  a.add(365 * 24 * 60, anItem('Fish'));
  const versions = projectVersions(kitchen.id, a.edits, [NOW.instant, NOW.instant], NOW);
  assert.deepEqual(
    versions.map(({ profile }) => profile.items.length),
    [3],
  );
});

test('edits that 1.1.0 merged give the checks that it owed, so no past day changes at the upgrade', () => {
  const [fridges, wells] = ['Fridges', 'Wells'].map((name) => ({ id: randomUUID(), name, times: [420] }));
  const items = kitchen.items.map((item) => ({ ...item, group: 'Fridges' }));
  const made = aPhone(kitchen.id).save({ ...kitchen, groups: [fridges!, wells!], items }, 0).edits;
  const [a, b] = [aPhone(kitchen.id, made), aPhone(kitchen.id, made)];
  b.add(1, { ...anItem('Fish'), group: 'Fridges' }).set(2, 'Ham', { group: 'Wells' });
  b.add(3, { ...anItem('Soup'), group: 'Wells' });
  a.change(4, () => ({
    groups: [{ ...fridges!, name: 'Coolers' }, wells!],
    items: [...items, anItem('Soup')].map((item) => ({ ...item, group: 'Coolers' })),
  }));
  const placesBy = (edits: Edit[]) =>
    projectProfile(kitchen.id, edits)
      .items.map(({ label, group }) => `${label}: ${group}`)
      .sort();
  const { edits } = together(a, b);
  assert.deepEqual(placesBy(edits.map(({ mergeRules: _, ...edit }) => edit)), [
    'Fish: Fridges',
    'Ham: Coolers',
    'Milk: Coolers',
    'Soup: Coolers',
  ]);
  assert.deepEqual(placesBy(edits), [
    'Fish: Coolers',
    'Ham: Wells',
    'Milk: Coolers',
    'Soup (2): Coolers',
    'Soup: Wells',
  ]);
});

test('two items that 1.0.0 told apart only by their apostrophes stay two, each with its limits', () => {
  const items = [anItem("Shepherd's pie"), anItem('Shepherd’s pie', 90_000)];
  const phone = aPhone(kitchen.id, [editOfDocument({ ...kitchen, items })]);
  assert.deepEqual(phone.set(1, 'Shepherd’s pie', { unit: 'F' }).profile().items, [
    items[0],
    { ...items[1], unit: 'F' },
  ]);
});

test('any edits give one profile in whatever order and however often they arrive, with each name once', () => {
  for (let seed = 0; seed < (process.env.FULL ? 400 : 60); seed++) {
    const random = createRandom(seed);
    const shuffled = <One>(all: One[]) =>
      all
        .map((one) => ({ one, place: random.below(1e9) }))
        .sort((a, b) => a.place - b.place)
        .map(({ one }) => one);
    const label = () => random.pick(['Milk', 'Ham', 'Rice', 'Fish', 'Eggs']);
    const groupName = () => random.pick(['Fridges', 'Freezers', 'Deli', 'Bar']);
    const file = aProfile({ items: [anItem('Rice'), anItem('Milk', 6000)] });
    const phones = [...twoPhones(), aPhone(file.id).save(file, 5, 'import')];

    for (let step = 0; step < 25; step++) {
      const phone = random.pick(phones);
      const listed = activeOnly(phone.profile().items);
      const [minute, name, high] = [random.below(50), label(), 1000 * (1 + random.below(9))];
      const free = !listed.some((item) => item.label === name);
      const wanted = random.pick([
        free ? [...listed, anItem(name, high)] : listed.filter((item) => item.label !== name),
        listed.map((item, place) =>
          place === 0 ? { ...item, ...(free ? { label: name } : { high }) } : item,
        ),
        shuffled(listed),
      ]);
      const [from, to, moved] = [groupName(), groupName(), random.below(6)];
      const { groups } = phone.profile();
      const renames = !allGroups({ groups, items: wanted }).some((group) => group.name === to);
      const regrouped = wanted.map((item, place) =>
        (renames ? item.group === from : place === moved) ? { ...item, group: to } : item,
      );
      const renamed = groups.some((group) => group.name === from)
        ? groups.map((group) => (group.name === from ? { ...group, name: to } : group))
        : [...groups, { id: randomUUID(), name: to, times: [30 * step] }];
      phone.change(minute, () => ({ items: regrouped, groups: renames ? renamed : groups }));
      const shown = phone.profile();
      const timed = (all: typeof groups) => all.filter(({ times }) => times.length > 0);
      assert.deepEqual(
        [activeOnly(shown.items), timed(shown.groups)],
        [regrouped, timed(renames ? renamed : groups)],
        `a phone shows what was just saved on it (seed ${seed}, step ${step})`,
      );
      if (random.chance(0.3)) phone.edits = [...new Set([...phone.edits, ...random.pick(phones).edits])];
    }

    const all = phones.flatMap(({ edits }) => edits);
    const profile = projectProfile(kitchen.id, all);
    assert.deepEqual(projectProfile(kitchen.id, shuffled([...all, ...all])), profile);
    const labels = activeOnly(profile.items).map((item) => item.label);
    assert.equal(new Set(labels).size, labels.length);
  }
});
