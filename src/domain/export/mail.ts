export interface MailMessage {
  to: string[];
  subject: string;
  body: string;
}

// encodeURIComponent throws on half a surrogate pair, which a checklist file can hold.
const encode = (text: string) => encodeURIComponent(text.replace(/\p{Cs}/gu, '\uFFFD'));

/** An address may hold `?`, `&` or `%`, which must not add a recipient or a field to the link. */
export function mailtoLink({ to, subject, body }: MailMessage): string {
  const addresses = to.map((address) => address.split('@').map(encode).join('@')).join(',');
  return `mailto:${addresses}?subject=${encode(subject)}&body=${encode(body.replace(/\n/g, '\r\n'))}`;
}
