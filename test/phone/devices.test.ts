import { Platform, Vibration } from 'react-native';

import { deviceBuzzer } from '../../src/platform/buzzer';
import { systemClock } from '../../src/platform/clock';
import { buzzes } from './__mocks__/expo-haptics';

afterEach(() => jest.restoreAllMocks());

test('a fail and a call to look drive the motor in full, and the light buzz does not', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockReset();
  deviceBuzzer.light();
  expect([buzzes, vibrate.mock.calls]).toEqual([['medium'], []]);
  deviceBuzzer.strong();
  deviceBuzzer.attention();
  expect([buzzes, vibrate.mock.calls]).toEqual([
    ['medium'],
    [[Platform.OS === 'ios' ? [0, 600] : [0, 450, 150, 450]], []],
  ]);
});

test.each(['h12', 'h23', 'h24'] as const)(
  'the clock follows a change of time zone that Date does not hear of, with %s hours',
  (hourCycle) => {
    const { toLocaleString } = Date.prototype;
    let timeZone = 'UTC';
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
    jest.spyOn(Date.prototype, 'toLocaleString').mockImplementation(function (this: Date, locale) {
      return toLocaleString.call(this, locale, { timeZone, hourCycle });
    });
    const zones = { UTC: 0, 'America/St_Johns': -210, 'Asia/Kathmandu': 345, 'Pacific/Kiritimati': 840 };
    for (let hour = 0; hour < 24; hour++)
      Object.entries(zones).forEach(([zone, offsetMin], second) => {
        timeZone = zone;
        const instant = Date.UTC(2026, 11, 31, hour, 20, second);
        jest.spyOn(Date, 'now').mockReturnValue(instant);
        expect(systemClock.now()).toEqual({ instant, offsetMin });
      });
  },
);
