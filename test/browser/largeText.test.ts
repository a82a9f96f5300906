import { expect, test } from './support/app';
import { assertAccessible } from './support/browser';
import { see, tap } from './support/jobs';

const LARGE_SPANISH = { locale: 'es-US', textScale: 2, viewport: { width: 320, height: 568 } };

test("at 200% text on the narrowest phone, a screen's long title is whole", async ({ openApp }) => {
  const { page } = await openApp(LARGE_SPANISH);
  await tap(page, 'Ajustes');
  await tap(page, 'Restaurar un archivo');
  const title = page.getByRole('heading', { name: 'Restaurar un archivo', level: 1 });
  // A hidden line is far taller than the part of a letter that may stand out of its line.
  const isWhole = () =>
    title.evaluate(
      (text) => text.scrollWidth <= text.clientWidth && text.scrollHeight < text.clientHeight + 8,
    );
  await expect.poll(isWhole).toBe(true);
});

test('the keyboard can scroll a screen that has only text', async ({ openApp }) => {
  const { page } = await openApp(LARGE_SPANISH);
  await tap(page, 'Ajustes');
  await tap(page, /^Privacidad/);
  await see(page, 'Bluetooth');
  await assertAccessible(page);
});

test("the keyboard can scroll a dialog's text", async ({ openApp }) => {
  const { page } = await openApp(LARGE_SPANISH);
  await tap(page, 'Nuevo perfil');
  await page.getByRole('textbox').first().fill('Cocina');
  await page.evaluate('history.back()');
  await page.getByRole('dialog').waitFor();
  await page.setViewportSize({ width: 320, height: 480 });
  await assertAccessible(page);
});
