import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import * as fc from 'fast-check';

import { aBatchStart, aboutBatch, TWO_STAGES } from '../../../test/support/cooling';
import { displayIn, english } from '../../../test/support/language';
import { holds } from '../../../test/support/property';
import {
  describeActions,
  describeProgress,
  describeStage,
  describeVerdict,
  describeWithdrawn,
  timeLeft,
  whyNotCounted,
} from '../../language/cooling';
import type { Entry } from '../journal/entry';
import type { Cooling } from '../profile/profile';
import { toGrid, type Unit } from '../basics/temperature';
import { MINUTE_MS } from '../basics/time';
import { batchOf, canMeasure, isFail, isOpenFail, isRunning, timeUsed } from './batch';
import { formatBatchValue } from './figures';

const PROFILE = randomUUID();
const at = (time: string) => Date.parse(`2027-01-06T${time}:00Z`);
const stamp = (instant: number) => ({ instant, offsetMin: 0 });
const shownIn = (unit: Unit) => displayIn('en', unit);

/** A time, a value or the fields of another kind, and any more fields. */
type Step = [time: string, what: number | object, more?: object];

/** Each entry is written as a phone would: knowing those before it. */
function run(unit: Unit, cooling: Cooling, [first, ...rest]: Step[], now: string) {
  const value = toGrid(first![1] as number, unit);
  const start = aBatchStart(PROFILE, { unit, cooling, instant: at(first![0]), value, ...first![2] });
  const entries: Entry[] = [];
  for (const [time, what, more] of rest) {
    const after = batchOf(start, entries, stamp(at(time))).latest;
    const fields = typeof what === 'number' ? { value: toGrid(what, unit), after } : { ...what, after };
    entries.push(aboutBatch(start, at(time), { ...fields, ...more }));
  }
  return batchOf(start, entries, stamp(at(now)));
}

const FIGURES = {
  F: { from: 135, first: 70, last: 41, boiling: 160, hot: 140, hotter: 138, justHot: 136 },
  C: { from: 57, first: 21, last: 5, boiling: 71, hot: 60, hotter: 59, justHot: 58 },
};
const BELOW = {
  F: { warm: 90, mild: 68, milder: 67, cold: 40 },
  C: { warm: 32, mild: 20, milder: 19, cold: 4 },
};

for (const unit of ['F', 'C'] as const)
  describe(`in °${unit}`, () => {
    const { from, first, last, boiling, hot, hotter, justHot } = FIGURES[unit];
    const { warm, mild, milder, cold } = BELOW[unit];
    const stages = [
      { to: toGrid(first, unit), minutes: 120 },
      { to: toGrid(last, unit), minutes: 360 },
    ];
    const display = shownIn(unit);
    const batch = (now: string, ...steps: Step[]) =>
      run(unit, { from: toGrid(from, unit), stages }, steps, now);
    const verdict = (now: string, ...steps: Step[]) => describeVerdict(batch(now, ...steps), display);
    const note = (text: string) => ({ kind: 'note', text });

    test('a batch that reaches each target in time passes, and stays passed', () => {
      const passed = batch('23:00', ['10:00', hot], ['11:55', mild], ['15:50', cold]);
      assert.equal(passed.state, 'passed');
      assert.equal(describeVerdict(passed, display), `Reached ${last} °${unit} in 5 h 50 min`);
      assert.equal(
        describeStage(passed, passed.stages[0]!, display),
        `${first} °${unit} in 2 h: ${mild}.0 °${unit} at 11:55`,
      );
    });

    test('going back above a target after its deadline fails the batch', () => {
      assert.equal(
        verdict('15:50', ['10:00', hot], ['11:55', mild], ['12:10', warm], ['15:50', cold]),
        `Back above ${first} °${unit}: ${warm}.0 °${unit} at 12:10`,
      );
    });

    test('going back above a target before its deadline only opens the stage again', () => {
      const steps: Step[] = [
        ['10:00', hot],
        ['11:00', mild],
        ['11:10', warm],
      ];
      assert.equal(verdict('11:20', ...steps), `${first} °${unit} or below by 12:00`);
      assert.equal(batch('12:00', ...steps).state, 'failed');
      assert.equal(batch('12:00', ...steps, ['11:50', cold]).state, 'passed');
    });

    test('a cool value that comes late proves nothing', () => {
      assert.equal(verdict('15:05', ['10:00', hot], ['15:05', milder]), 'Not measured by 12:00');
    });

    test('a missed deadline names the value that was too warm, if the stage has one', () => {
      const tooWarm = (time: string) => `Not cooled in time: ${warm}.0 °${unit} at ${time}`;
      assert.equal(verdict('12:00', ['10:00', hot], ['11:40', warm]), tooWarm('11:40'));
      assert.equal(verdict('12:30', ['10:00', hot], ['11:40', warm], ['12:10', warm]), tooWarm('12:10'));
      assert.equal(verdict('16:00', ['10:00', hot], ['11:55', mild]), 'Not measured by 16:00');
    });

    test('a batch that failed because the date was briefly wrong says so', () => {
      const wrongClock = "A phone's clock was wrong, so the cooling time is unknown";
      const putRight = { kind: 'clockBack', behind: 0 };
      assert.equal(verdict('10:30', ['10:00', hot], ['22:00', warm]), wrongClock);
      assert.equal(verdict('23:00', ['10:00', hot], ['22:00', warm], ['10:30', note('Binned')]), wrongClock);
      assert.equal(verdict('23:00', ['10:00', hot], ['10:30', putRight, { after: at('22:00') }]), wrongClock);
      assert.equal(
        verdict('23:00', ['10:00', hot], ['10:30', putRight, { after: at('10:40') }]),
        'Not measured by 12:00',
      );
    });

    test('a stage is not passed across two phones if either had a wrong clock', () => {
      const [a, b, wrong] = [{ phoneId: 'a' }, { phoneId: 'b' }, { doubts: ['clock'] }];
      const state = (started: object, measured: object) =>
        batch('12:00', ['10:00', hot, started], ['11:30', cold, measured]).state;
      assert.equal(state(a, b), 'passed');
      assert.equal(state(a, { ...b, ...wrong }), 'failed');
      assert.equal(state({ ...a, ...wrong }, b), 'failed');
      assert.equal(state({ ...a, ...wrong }, { ...b, ...wrong }), 'failed');
      assert.equal(state({ ...a, ...wrong }, { ...a, ...wrong }), 'passed');
      assert.equal(state(a, { ...a, ...wrong }), 'failed', 'its clock was changed on the way');
      assert.match(verdict('11:00', ['10:00', boiling, a], ['11:00', hot, { ...b, ...wrong }]), /by 12:00$/);
    });

    test('a pass that rests on a probe that had failed its accuracy test is not a plain pass', () => {
      const bad = { doubts: ['inaccurate'] };
      const progress = (...steps: Step[]) => describeProgress(batch('12:00', ...steps), display);
      const warned = /^Passed with a warning · Reached .* · Probe had failed its accuracy check$/;
      assert.match(progress(['10:00', hot], ['11:30', cold, bad]), warned);
      assert.match(progress(['10:00', hot, bad], ['11:30', cold]), warned);
      assert.match(progress(['10:00', hot], ['11:00', warm, bad], ['11:30', cold]), /^Passed · /);
    });

    test('a reason that the app offered is read from its code, and an unknown code shows as it is', () => {
      const endedWith = (reasonCode: string) =>
        verdict('11:00', ['10:00', hot], ['10:30', { kind: 'batchEnd', reasonCode }]);
      assert.equal(endedWith('mistake'), 'Ended early: Started by mistake');
      assert.equal(endedWith('frozen'), 'Ended early: frozen');
    });

    test('one measurement can pass both stages', () => {
      assert.equal(batch('11:30', ['10:00', hot], ['11:30', cold]).state, 'passed');
    });

    test('the target and the deadline themselves are within the rule', () => {
      assert.equal(batch('16:00', ['10:00', from], ['12:00', first], ['16:00', last]).state, 'passed');
      assert.equal(batch('16:00', ['10:00', from], ['12:00', first], ['16:00', last + 0.01]).state, 'failed');
    });

    test('a warm value before the deadline is progress', () => {
      const running = batch('11:42', ['10:00', hot], ['11:00', warm]);
      assert.ok(isRunning(running));
      assert.equal(timeLeft(running, at('11:42'), english), '18 min');
      assert.equal(timeLeft(running, at('12:00') - 1, english), 'under 1 min');
      assert.equal(timeUsed(running, at('11:00')), 0.5);
    });

    test('with no measurement it fails at the deadline, and is open until an action is noted', () => {
      const failed = batch('12:00', ['10:00', hot, { note: 'Into the ice bath' }]);
      assert.ok(isOpenFail(failed));
      assert.equal(describeActions(failed, english), 'No action recorded');
      const answered = batch('12:30', ['10:00', hot], ['12:20', note('Discarded')]);
      assert.deepEqual([answered.state, isOpenFail(answered)], ['failed', false]);
      assert.equal(describeActions(answered, english), 'Discarded');
    });

    test('an action closes a fail that a clock running ahead had brought on', () => {
      const failed = batch('10:30', ['10:00', hot], ['22:00', warm], ['10:30', note('Discarded')]);
      assert.deepEqual([failed.state, isOpenFail(failed)], ['failed', false]);
    });

    test('the note on a measurement of a failed batch is its action', () => {
      const failed = batch('12:30', ['10:00', hot], ['12:20', warm, { note: 'Discarded' }]);
      assert.equal(describeActions(failed, english), 'Discarded');
    });

    test('a late batch can be measured for twelve hours, unless it has been dealt with', () => {
      const late = batch('12:30', ['10:00', hot]);
      assert.ok(canMeasure(late, at('23:59')));
      assert.ok(!canMeasure(late, at('23:59') + MINUTE_MS));
      assert.ok(!canMeasure(batch('10:05', ['10:00', warm]), at('10:05')));
      assert.ok(!canMeasure(batch('12:30', ['10:00', hot], ['12:20', note('Discarded')]), at('12:30')));
    });

    test('a value that was not stable passes no stage', () => {
      for (const doubt of ['unstable', 'rising', 'falling', 'unmoved']) {
        const doubted = batch('12:00', ['10:00', hot], ['11:30', cold, { doubts: [doubt] }]);
        assert.equal(doubted.state, 'failed');
        assert.equal(whyNotCounted(doubted, doubted.last, english), 'Not counted: the value was not stable');
      }
    });

    test('a measurement timed before the one before it proves nothing', () => {
      assert.equal(batch('11:50', ['10:00', hot], ['12:10', warm], ['11:50', cold]).state, 'failed');
      assert.equal(batch('11:00', ['10:00', hot], ['11:30', warm], ['11:00', cold]).state, 'running');
      assert.equal(batch('09:00', ['10:00', hot], ['09:00', cold]).state, 'running');
    });

    test('a warm value still tells against a batch when the clock was put back', () => {
      assert.equal(batch('12:00', ['10:00', hot], ['11:55', mild], ['11:00', warm]).state, 'failed');
    });

    test('a phone that was offline adds its measurement in its place', () => {
      const offline = { after: at('10:00') };
      const steps: Step[] = [
        ['10:00', hot],
        ['11:55', cold],
        ['11:30', warm, offline],
      ];
      assert.equal(batch('12:00', ...steps).state, 'passed');
    });

    test('a batch that is ended early is no pass, and no open fail', () => {
      const ended = batch('23:00', ['10:00', hot], ['10:30', { kind: 'batchEnd', reason: 'Served hot' }]);
      assert.deepEqual([ended.state, isFail(ended), isOpenFail(ended)], ['ended', true, false]);
      assert.equal(describeVerdict(ended, display), 'Ended early: Served hot');
    });

    test('ending a batch after its deadline does not hide the miss', () => {
      const late = batch('13:00', ['10:00', hot], ['12:30', { kind: 'batchEnd', reason: 'Discarded' }]);
      assert.deepEqual([late.state, describeActions(late, english)], ['failed', 'Discarded']);
    });

    test('the clock starts at the last hot measurement before any below', () => {
      assert.match(verdict('10:40', ['10:00', boiling], ['10:40', justHot]), /by 12:40$/);
      assert.match(verdict('11:00', ['10:00', boiling], ['10:20', warm], ['10:40', hot]), /by 12:00$/);
      assert.match(
        verdict('11:00', ['10:00', boiling], ['10:40', hot, { doubts: ['falling'] }]),
        /by 12:00$/,
      );
    });

    test('with no `from`, the clock starts at the first measurement', () => {
      const plain = run(
        unit,
        { stages },
        [
          ['10:00', warm],
          ['10:40', boiling],
        ],
        '10:40',
      );
      assert.match(describeVerdict(plain, display), /by 12:00$/);
    });

    test('with no `from`, food that is already cold when first measured is no pass', () => {
      assert.equal(
        describeVerdict(run(unit, { stages }, [['10:00', last]], '10:00'), display),
        `First measured at ${last} °${unit} or below, so the cooling time is unknown`,
      );
      assert.equal(run(unit, { stages }, [['10:00', last + 0.1]], '10:00').state, 'running');
    });

    test('a miss is withdrawn if the food was still hot, and the batch says so', () => {
      const steps: Step[] = [
        ['10:00', boiling],
        ['12:05', note('Stirred')],
        ['12:10', hotter],
      ];
      const running = batch('12:10', ...steps);
      assert.equal(describeVerdict(running, display), `${first} °${unit} or below by 14:10`);
      assert.match(describeWithdrawn(running, display)!, /missed deadline of 12:00 no longer counts$/);
      assert.ok(isOpenFail(batch('14:10', ...steps)));
    });

    test('a first measurement below `from` fails the batch, whatever follows', () => {
      assert.equal(
        verdict('11:00', ['10:00', warm], ['10:10', hot], ['11:00', cold]),
        `First measured below ${from} °${unit}, so the cooling time is unknown`,
      );
    });
  });

test('a target that is not exact in the unit shown is followed by the figure as written', () => {
  const batch = run('F', TWO_STAGES, [['10:00', 140]], '11:00');
  assert.equal(describeVerdict(batch, shownIn('C')), '21.1 °C (70 °F) or below by 12:00');
  assert.equal(formatBatchValue(batch, toGrid(70.02, 'F'), 'F'), '70.02 °F');
  assert.equal(formatBatchValue(batch, 57_200, 'F'), '134.96 °F');
});

test('a change of the clocks moves no deadline', () => {
  const start = aBatchStart(PROFILE, { instant: at('00:30'), offsetMin: 60 });
  const batch = batchOf(start, [], { instant: at('01:30'), offsetMin: 0 });
  assert.equal(describeVerdict(batch, shownIn('F')), '70 °F or below by 02:30');
});

test('no measurements, clock changes and restarts pass a batch without a timely proof of each stage', () => {
  const degrees = fc.constantFrom(160, 135, 134, 90, 71, 70, 50, 42, 41, 38).map((f) => toGrid(f, 'F'));
  const event = fc.record({
    wait: fc.integer({ min: 0, max: 130 }),
    clockChange: fc.oneof({ weight: 4, arbitrary: fc.constant(0) }, fc.integer({ min: -300, max: 300 })),
    value: degrees,
    stable: fc.oneof({ weight: 4, arbitrary: fc.constant(true) }, fc.boolean()),
    // A restart keeps nothing but the entries, which come back in any order.
    restart: fc.boolean(),
  });
  let passes = 0;
  holds(
    fc.property(degrees, fc.array(event, { maxLength: 6 }), (value, events) => {
      const start = aBatchStart(PROFILE, { value });
      const taken = [{ instant: start.instant, value, sound: true }];
      let entries: Entry[] = [];
      let clock = start.instant;
      for (const { wait, clockChange, value, stable, restart } of events) {
        clock += (wait + clockChange) * MINUTE_MS;
        const before = batchOf(start, entries, stamp(clock));
        if (restart) entries = JSON.parse(JSON.stringify(entries.reverse()));
        assert.equal(batchOf(start, entries, stamp(clock)).state, before.state);
        entries.push(
          aboutBatch(start, clock, { value, after: before.latest, doubts: stable ? [] : ['unstable'] }),
        );
        taken.push({
          instant: clock,
          value,
          sound: stable && taken.every(({ instant }) => instant <= clock),
        });
        if (batchOf(start, entries, stamp(clock)).state !== 'passed') continue;

        passes++;
        const firstCool = taken.findIndex((one) => one.value < TWO_STAGES.from!);
        assert.ok(firstCool > 0);
        const began = taken
          .slice(0, firstCool)
          .filter(({ sound }) => sound)
          .at(-1)!.instant;
        for (const { to, minutes } of TWO_STAGES.stages)
          assert.ok(
            taken.some(
              (one, index) =>
                one.sound &&
                one.instant <= began + minutes * MINUTE_MS &&
                taken.slice(index).every((later) => later.value <= to),
            ),
          );
      }
    }),
  );
  assert.ok(passes > 10, `only ${passes} sequences passed a batch`);
});
