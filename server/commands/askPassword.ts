import { createInterface } from 'node:readline';

/** Asks twice at a terminal, showing nothing. Otherwise it takes the first line of standard input. */
export async function askPassword(): Promise<string> {
  const atTerminal = process.stdin.isTTY === true;
  // With no output to write to, readline edits the line and echoes none of it.
  const reader = createInterface({ input: process.stdin, terminal: atTerminal, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (atTerminal) process.stderr.write(prompt);
    const { value, done } = await lines.next();
    if (atTerminal) process.stderr.write('\n');
    if (done) throw new Error('No password was given, so nothing was changed.');
    // Some editors begin a file with a byte-order mark, which nobody could type at sign-in.
    return value.replace(/^\uFEFF/, '');
  }

  try {
    const password = await ask('Password: ');
    if (atTerminal && password !== (await ask('The same again: ')))
      throw new Error('The two passwords differ, so nothing was changed.');
    return password;
  } finally {
    reader.close();
  }
}
