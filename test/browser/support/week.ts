// A 40-item kitchen with two phones on the real server, and a clock that the test moves.
import { randomUUID } from 'node:crypto';

import type { Stamp } from '../../../src/domain/basics/time';
import { editEntry } from '../../../src/domain/journal/edit';
import { anyEntry, ofKind } from '../../../src/domain/journal/entry';
import { projectProfile } from '../../../src/domain/journal/project';
import { createHttpSyncApi } from '../../../src/platform/httpSyncApi';
import { aReading } from '../../support/builders';
import { CHECKLIST } from '../../support/checklist';
import { ACCOUNT } from '../../support/syncApi';
import type { OpenApp } from './app';
import type { App } from './browser';
import { windOn, windUntil } from './clock';
import {
  button,
  chooseUser,
  confirmPass,
  openProfile,
  pairProbe,
  see,
  settle,
  shown,
  tap,
  waitForText,
} from './jobs';
import { checklistOf } from './round';
import { signIn } from './signIn';

export const ITEMS = 40;
/** Otherwise a third phone, which the test plays, takes most of the passes. */
const ALL_ON_SCREEN = !!process.env.FULL;

function phoneOf({ page, context, probe }: App, user: string) {
  let paired = false;

  return {
    page,
    setClock: ({ instant }: Stamp) => context.clock.setSystemTime(instant),

    async restart() {
      await page.reload();
      await button(page, 'New profile').waitFor();
      paired = false;
    },

    /** From Profiles to Settings. */
    signIn: () => signIn(page),

    /** From Profiles to Measure. */
    async open() {
      await openProfile(page);
      if (!paired) await pairProbe(page, 3);
      paired = true;
      await windUntil(shown(page, 'probe-status').filter({ hasText: 'Live' }));
      await chooseUser(page, user);
    },

    /** Stores the selected item. A fail needs answers: the buttons from the Note sheet on. */
    async measure(label: string, celsius: number, answers?: string[]) {
      await waitForText(page, 'item-picker', new RegExp(`${label}(?!\\d)`));
      await probe.setTemperature(celsius);
      await windOn(page, 5000);
      await settle(page, celsius.toFixed(1));
      await tap(page, 'Store Reading');
      if (!answers) return confirmPass(page);
      for (const answer of answers) await tap(page, answer);
      await shown(page, 'confirmation').waitFor({ state: 'hidden' });
    },

    /** From a screen above Profiles back there, once the server has all that this phone wrote. */
    async leave() {
      await tap(page, 'Back');
      await tap(page, 'Settings');
      await see(page, 'Nothing waiting');
      await tap(page, 'Back');
    },
  };
}

export type Phone = ReturnType<typeof phoneOf>;

export async function openKitchenOfTwoPhones(openApp: OpenApp, { instant: time }: Stamp) {
  const groups = [{ name: 'Fridges', times: ['07:00', '12:00', '22:00'] }];
  const notes = ['Door closed', 'Discarded', 'Moved to the walk-in'];
  const checklist = { ...checklistOf(ITEMS, { check: true }), groups, notes };
  const apps = [await openApp({ time, checklist }), await openApp({ time })] as const;
  const { server } = apps[0];
  await server.addAccount(ACCOUNT.email, ACCOUNT.password);
  const phones = [phoneOf(apps[0], 'Early shift'), phoneOf(apps[1], 'Late shift')] as const;
  const [first, second] = phones;

  await first.signIn();
  await tap(first.page, 'Back');
  await second.signIn();
  await tap(second.page, 'Restore from backup');
  await second.page.getByRole('checkbox', { name: CHECKLIST.profile.name }).click();
  await tap(second.page, 'Restore');
  await tap(second.page, 'Done');

  const api = createHttpSyncApi(server.url);
  const token = await api.login(ACCOUNT);
  const { id } = (await api.listProfiles(token, {})).profiles[0]!;
  const news = await api.fetchNews(token, { profiles: [{ id, cursor: null }], limit: 100 });
  const profile = projectProfile(id, ofKind(editEntry, anyEntry.array().parse(news.profiles[0]!.entries)));
  const phoneId = randomUUID();

  async function setClocks(now: Stamp) {
    for (const phone of phones) await phone.setClock(now);
  }

  return {
    first,
    second,
    setClocks,

    /** From Profiles: starts the check that is due, and passes all but its last items. Stops on the first of those. */
    async startCheck(phone: Phone, now: Stamp, left = 1) {
      const passes = profile.items.slice(0, ITEMS - left);
      const { id: userId, name: userName } = profile.users[2]!;
      const entries = passes.map(({ id: itemId, label }, ordinal) => ({
        ...aReading(profile, { ...now, userId, userName, itemId, label, phoneId }),
        kind: 'reading',
        ordinal,
      }));
      if (!ALL_ON_SCREEN) await api.pushEntries(token, entries);
      await setClocks(now);
      await phone.open();
      await tap(phone.page, new RegExp(`^Fridges, .* ${ALL_ON_SCREEN ? 0 : passes.length} of ${ITEMS}$`));
      if (ALL_ON_SCREEN)
        for (const [n, { label }] of passes.entries()) await phone.measure(label, 2 + (n % 2));
    },
  };
}
