// Runs in the tester's page, before the app. It gives the browser a simulated probe, which panel.html controls.
import { systemClock as clock } from '../../src/platform/clock';
import { createFakeWebBluetooth } from './fakeWebBluetooth';
import { createInstrument } from './instrument';

/** That of a thin thermocouple: the tip covers 63% of what is left in this time. */
const TIME_CONSTANT_MS = 600;
const WOBBLE_C = 0.02;

const form = document.querySelector<HTMLFormElement>('#simulated-probe form')!;
const control = (name: string) => form.elements.namedItem(name) as HTMLInputElement;

let food = control('celsius').valueAsNumber;
let inserted = { at: clock.monotonic(), celsius: food };

const tip = () =>
  food + (inserted.celsius - food) * Math.exp((inserted.at - clock.monotonic()) / TIME_CONSTANT_MS);

function moveProbe() {
  const typed = control('celsius').valueAsNumber;
  if (Number.isNaN(typed)) return;
  inserted = { at: clock.monotonic(), celsius: tip() };
  food = typed;
}

const probe = createInstrument(clock, {
  id: 'simulated',
  name: 'Simulated probe',
  sense: () => tip() + WOBBLE_C * Math.sin(clock.monotonic() / 700),
});
Object.defineProperty(navigator, 'bluetooth', { value: createFakeWebBluetooth([probe.peripheral]) });

for (const button of form.querySelectorAll<HTMLButtonElement>('button[value]'))
  button.onclick = () => {
    control('celsius').value = button.value;
    moveProbe();
  };
control('celsius').oninput = moveProbe;
control('press').onclick = probe.pressButton;
control('on').onchange = () => probe.setOn(control('on').checked);
form.onsubmit = (event) => event.preventDefault();
