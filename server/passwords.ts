import { hash, verify } from '@node-rs/argon2';

import { characterCount } from '../src/domain/basics/text';

const LENGTH = { least: 8, most: 200 };

// Argon2id, the library's default variant, over 19 MiB in two passes.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// A terminal and a phone's keyboard may compose the same letters differently.
const composed = (password: string) => password.normalize('NFKC');

export async function hashNewPassword(password: string): Promise<string> {
  const length = characterCount(password);
  if (length < LENGTH.least || length > LENGTH.most)
    throw new Error(`Use a password of ${LENGTH.least} to ${LENGTH.most} characters.`);
  return hash(composed(password), COST);
}

/** Takes as long with no account as with one, so the time does not tell which addresses have accounts. */
export async function passwordMatches(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, composed(password));
  await hash(composed(password), COST);
  return false;
}
