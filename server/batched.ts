import { setImmediate as nextTurn } from 'node:timers/promises';

const LARGEST_BATCH = 64;

interface Call<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Turns work on many inputs into a function of one. Calls that arrive together, or while the work is under way,
 * share its next run. `work` gives one output for each input, in order.
 */
export function batched<Input, Output>(
  work: (inputs: Input[]) => Promise<Output[]>,
  largest = LARGEST_BATCH,
) {
  const waiting: Call<Input, Output>[] = [];
  let running = false;

  async function drain() {
    running = true;
    while (waiting.length > 0) {
      await nextTurn();
      const calls = waiting.splice(0, largest);
      try {
        const outputs = await work(calls.map(({ input }) => input));
        calls.forEach((call, index) => call.resolve(outputs[index]!));
      } catch (error) {
        for (const call of calls) call.reject(error);
      }
    }
    running = false;
  }

  return (input: Input) =>
    new Promise<Output>((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (!running) void drain();
    });
}
