import type { RecordSummary } from './record';

export interface MailMessage {
  to: string[];
  subject: string;
  body: string;
}

export const resultsMail = (
  to: string[],
  { title, location, scope, tallies, warnings }: RecordSummary,
  fileNames: string[],
): MailMessage => ({
  to,
  subject: `Temperature readings: ${title}`,
  body: [...warnings, title, location, scope, ...tallies, ...fileNames.map((name) => `File: ${name}`)]
    .filter(Boolean)
    .join('\n'),
});

// encodeURIComponent throws on half a surrogate pair, which a checklist file can hold.
const encode = (text: string) => encodeURIComponent(text.replace(/\p{Cs}/gu, '\uFFFD'));

/** An address may hold `?`, `&` or `%`, which must not add a recipient or a field to the link. */
export function mailtoLink({ to, subject, body }: MailMessage): string {
  const addresses = to.map((address) => address.split('@').map(encode).join('@')).join(',');
  return `mailto:${addresses}?subject=${encode(subject)}&body=${encode(body.replace(/\n/g, '\r\n'))}`;
}
