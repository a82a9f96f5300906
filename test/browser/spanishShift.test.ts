import type { Page } from '@playwright/test';

import { CATALOGUES } from '../../src/language';
import { expect, test } from './support/app';
import { windUntil } from './support/clock';
import { button, confirmPass, downloadBy, openProfile, see, shown, tap, waitForText } from './support/jobs';
import { BEFORE_NOON } from './support/round';

const COLD = { low: 0, high: 5, unit: 'C' };
const KITCHEN = {
  profile: { name: 'La Cocina', location: 'Centro' },
  users: ['José', 'Ana'],
  items: [
    ...['Leche', 'Queso', 'Crema'].map((label) => ({ label, ...COLD, group: 'Lácteos' })),
    { label: 'Entrega', ...COLD, ask: '¿Proveedor?' },
    { label: 'Frijoles', ...COLD, low: -50, cooling: { stages: [{ to: 5, minutes: 120 }] } },
  ],
  groups: [{ name: 'Lácteos', times: ['12:00'] }],
  notes: ['Se desechó'],
  recipients: [],
};

const textsIn = (tree: object): string[] =>
  Object.values(tree).flatMap((value) => (typeof value === 'string' ? value : textsIn(value)));

const wordsIn = (text: string) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];

const wordsOf = (tree: object) =>
  new Set(textsIn(tree).flatMap((text) => wordsIn(text.replace(/{{.*?}}/g, ' '))));

// Word by word, so that half an English sentence is found too.
const SPANISH = wordsOf(CATALOGUES.es);
const ENGLISH_ONLY = new Set([...wordsOf(CATALOGUES.en)].filter((word) => !SPANISH.has(word)));

/** Looks at what is written, and at what a screen reader would say. */
async function expectNoEnglish(page: Page) {
  const texts = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label], [placeholder]')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => ['aria-label', 'placeholder'].map((name) => element.getAttribute(name) ?? '')),
  ]);
  // A CSV's file name is the same in every language.
  const hasEnglish = (text: string) =>
    wordsIn(text.replace(/\S+\.csv/, '')).some((word) => ENGLISH_ONLY.has(word));
  expect(texts.filter(hasEnglish)).toStrictEqual([]);
}

test("on an English phone, a cook's whole shift is in Spanish, and the record is the same for the supervisor", async ({
  openApp,
}) => {
  const { page, probe } = await openApp({ checklist: KITCHEN, time: BEFORE_NOON });
  /** Each screen is read before it is left. */
  async function step(name: string | RegExp) {
    await button(page, name).waitFor();
    await expectNoEnglish(page);
    await tap(page, name);
  }
  async function skipNote(confirmation: string) {
    await button(page, 'Omitir nota').click({ trial: true });
    await expectNoEnglish(page);
    await confirmPass(page, confirmation, 'Omitir nota');
  }
  async function settleAt(celsius: number) {
    await probe.setTemperature(celsius);
    await windUntil(shown(page, 'live-value').filter({ hasText: celsius.toFixed(1) }));
    await windUntil(shown(page, 'stability').filter({ hasText: /Estable$/ }));
  }
  async function choose(label: string) {
    await shown(page, 'item-picker').click();
    const row = page.getByRole('group', { name: 'Artículos' }).getByText(label, { exact: true });
    await row.waitFor();
    await expectNoEnglish(page);
    await row.click();
  }

  await test.step('José chooses his language and pairs the probe', async () => {
    await openProfile(page, 'La Cocina');
    await expect(expectNoEnglish(page), 'English is noticed').rejects.toThrow();
    await shown(page, 'user-picker').click();
    await tap(page, 'Language for José');
    await page.getByRole('radio', { name: 'Español' }).click();
    await tap(page, 'José, Español');
    await probe.setTemperature(3);
    await step('Sin vincular');
    await step('Buscar termómetro');
    await windUntil(shown(page, 'probe-status').filter({ hasText: 'En vivo' }));
  });

  await test.step('a check with a pass, a fail and a fridge that is not in use', async () => {
    await step(/^Lácteos, 12:00/);
    await settleAt(3);
    await step('Guardar');
    await skipNote('Sigue: Queso');
    await settleAt(9.2);
    await waitForText(page, 'limit-alert', 'Temperatura alta');
    for (const name of ['Guardar', 'Omitir nota']) await step(name);
    await button(page, 'Seguir sin nota').waitFor();
    for (const name of ['Se desechó', 'Aceptar', 'Sin usar']) await step(name);
    await step(/^Volver a medir.*Queso/);
    await settleAt(4);
    await step('Guardar');
    await skipNote('Pasa');
  });

  await test.step('a batch starts to cool', async () => {
    await choose('Frijoles');
    await settleAt(70);
    for (const name of ['Guardar', 'Omitir nota', 'Aceptar']) await step(name);
  });

  await test.step('the probe is lost, and a delivery is typed in', async () => {
    await choose('Entrega');
    await probe.switchOff();
    await windUntil(button(page, 'Reconectar'));
    await step('Entrada manual');
    const store = page.getByRole('dialog').getByRole('button', { name: 'Guardar' });
    await store.click();
    await see(page, /^Escriba la temperatura/);
    await expectNoEnglish(page);
    await shown(page, 'manual-value').fill('2,5');
    await store.click();
    await shown(page, 'ask-value').fill('Rancho Luna');
    await skipNote('Entrega: Rancho Luna');
  });

  const inSpanish = await test.step('he looks over the day and saves the readings', async () => {
    await step('Hoy');
    await button(page, /^Lácteos, 12:00/).waitFor();
    for (const name of ['Atrás', 'Ver lecturas', /^Queso, Falla/, 'Atrás', 'Enviar correo']) await step(name);
    await expectNoEnglish(page);
    const file = await downloadBy(page, 'Guardar en archivos');
    for (const name of ['Atrás', 'Atrás']) await step(name);
    return file;
  });

  await test.step('Ana has English, and the same CSV', async () => {
    await shown(page, 'user-picker').click();
    for (const name of ['Ana', 'View Readings', 'E-mail results']) await tap(page, name);
    const inEnglish = await downloadBy(page, 'Save to files');
    expect(inEnglish.text).toMatch(/José,Queso,.*,9\.2,.*,F,probe,/);
    expect(inSpanish.bytes).toStrictEqual(inEnglish.bytes);
  });
});
