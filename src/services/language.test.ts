import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeForeground, createMemoryStorage } from '../../test/support/devices';
import { createFakeClock } from '../../test/support/fakeClock';
import { REGION } from '../../test/support/language';
import { createLanguage } from './language';
import { createCurrentUser } from './measuring/currentUser';
import { createSettings } from './settings';

async function openPhone(storage = createMemoryStorage(), region = REGION) {
  const settings = await createSettings(storage, 'C');
  const currentUser = createCurrentUser(createFakeClock(), createFakeForeground());
  const language = createLanguage(region, settings, currentUser);
  return {
    settings,
    language,
    choose: (name: string) => currentUser.choose('kitchen', { id: name, name, active: true }),
    /** The languages of the screens and of mail. */
    spoken: () => Object.values(language.store.getState()).map((display) => display.language),
  };
}

test("the language is the phone's until Settings has one, and English where Settings has an unknown one", async () => {
  const { settings, spoken } = await openPhone(undefined, { ...REGION, language: 'es' });
  assert.deepEqual(spoken(), ['es', 'es']);
  await settings.change({ language: 'en' });
  assert.deepEqual(spoken(), ['en', 'en']);
  await settings.change({ language: 'tlh' });
  assert.deepEqual(spoken(), ['en', 'en']);
});

test("a name's language is remembered, and changes the screens but not the mail", async () => {
  const storage = createMemoryStorage();
  await (await openPhone(storage)).language.chooseFor('José', 'es');
  const { language, choose, spoken } = await openPhone(storage);
  choose('JOSÉ');
  assert.deepEqual(spoken(), ['es', 'en']);
  assert.equal(language.store.getState().screens.dayAndMonth(5), '6 ene');
  choose('constructor');
  assert.deepEqual(spoken(), ['en', 'en']);
  choose('José');
  await language.chooseFor('José', null);
  assert.deepEqual(spoken(), ['en', 'en']);
});

test('the display is replaced only when its language or unit changes', async () => {
  const { settings, language, choose } = await openPhone();
  const { screens } = language.store.getState();
  choose('Sam');
  await settings.change({ windowS: 5 });
  assert.equal(language.store.getState().screens, screens);
  await settings.change({ unit: 'F' });
  assert.equal(language.store.getState().screens.unit, 'F');
});
