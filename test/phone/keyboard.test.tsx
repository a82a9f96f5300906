import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DeviceEventEmitter, Dimensions, StyleSheet, View } from 'react-native';

import { Dialog } from '../../src/components/Dialog';
import { LayerHost } from '../../src/components/layers/LayerHost';
import { StepSheet } from '../../src/components/StepSheet';

const { height } = Dimensions.get('window');
const KEYBOARD = 300;

const send = (event: string, screenY: number) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY, height: height - screenY } }));
const openKeyboard = () => send('keyboardDidShow', height - KEYBOARD);
const closeKeyboard = () => send('keyboardDidHide', height);

const layer = { title: 'A step', onDismiss() {}, footer: <View testID="footer" /> };
const open = (step: ReactNode) => render(<LayerHost>{step}</LayerHost>);

/** The nearest value of that style around the layer's buttons. */
function aroundFooter(property: 'paddingBottom' | 'height') {
  for (let view = screen.getByTestId('footer').parent; view; view = view.parent) {
    const value = StyleSheet.flatten(view.props.style)?.[property];
    if (value !== undefined) return value;
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(closeKeyboard);

test('a sheet keeps its buttons above the keyboard as it opens and closes', () => {
  open(<StepSheet {...layer} />);
  const resting = aroundFooter('paddingBottom');
  openKeyboard();
  expect(aroundFooter('paddingBottom')).toBe(resting + KEYBOARD);
  closeKeyboard();
  expect(aroundFooter('paddingBottom')).toBe(resting);
});

test('a sheet that opens while the keyboard is up is not hidden behind it', () => {
  openKeyboard();
  open(<StepSheet {...layer} />);
  expect(aroundFooter('paddingBottom')).toBeGreaterThanOrEqual(KEYBOARD);
});

test('a dialog that opens while the keyboard is up is centred above it', () => {
  openKeyboard();
  open(<Dialog {...layer} />);
  expect(aroundFooter('height')).toBe(height - KEYBOARD);
});

test('a keyboard that iOS reports at the very top takes no room from a dialog', () => {
  open(<Dialog {...layer} />);
  send('keyboardDidShow', 0);
  expect(aroundFooter('height')).toBe(height);
});
