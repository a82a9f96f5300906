import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chilledItems } from '../../../test/support/builders';
import type { FoodItem } from '../profile/profile';
import { describeLimitNews } from './limitNews';

test('a conflict is called the tighter only where nothing has loosened on this phone', () => {
  const milk = chilledItems(['Milk'])[0]!;
  const within = (minutes: number) => ({ cooling: { stages: [{ to: milk.high, minutes }] } });
  const callsItTighter = (now: Partial<FoodItem>, before: Partial<FoodItem> = {}) =>
    describeLimitNews(
      { item: { ...milk, ...now }, was: { ...milk, ...before }, conflict: true },
      'C',
    ).includes('tighter');
  assert.ok(callsItTighter({ high: 4000 }));
  assert.ok(callsItTighter(within(90), within(120)));
  assert.ok(!callsItTighter({ high: 8000 }));
  assert.ok(!callsItTighter({ low: -1000 }));
  assert.ok(!callsItTighter(within(120), within(90)));
});
