import { act, screen } from '@testing-library/react-native';

import { elapse, launchApp, shieldDown, shieldIsUp, tap } from './support/app';

/** Has react-native-screens report on the slide of the top screen. */
function report(event: 'onWillAppear' | 'onAppear') {
  const top = screen.UNSAFE_root.findAll(({ type }) => String(type) === 'RNSScreen').at(-1)!;
  act(() => top.props[event]({ nativeEvent: {} }));
}

async function startSlide() {
  await launchApp();
  await tap('Settings');
  await shieldDown();
  report('onWillAppear');
}

test('a screen takes no touch for as long as it slides in', async () => {
  await startSlide();
  await elapse(1000);
  expect(shieldIsUp()).toBe(true);
  report('onAppear');
  expect(shieldIsUp()).toBe(false);
});

test('a slide whose end is never reported does not leave the app deaf', async () => {
  await startSlide();
  await elapse(3000);
  expect(shieldIsUp()).toBe(false);
});
