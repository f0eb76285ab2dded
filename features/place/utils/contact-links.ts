export type ContactLink = Readonly<{ label: string; url: string }>;

/** A subscriber number with its area code, a city's 120 help line, or a nationwide service number. */
const PHONE_NUMBER_PATTERN =
  /(?<![\d-])(?:(0\d{1,3}[-) ]{0,2}\d{3,4}[- ]{0,2}\d{4})|0\d{1,2}-120|1[568]\d\d-\d{4}|1330)(?!-?\d)/g;

/** Returns a `tel:` link for each complete number in a published phone field. */
export function listPhoneLinks(phoneText: string): ContactLink[] {
  const links = [...phoneText.matchAll(PHONE_NUMBER_PATTERN)].map(([label, subscriberNumber]) => {
    const digits = label.replace(/\D/g, '');
    // A roaming phone needs the country code. Service numbers are dialled as they are.
    return { label, url: subscriberNumber ? `tel:+82${digits.slice(1)}` : `tel:${digits}` };
  });
  return [...new Map(links.map((link) => [link.url, link])).values()];
}

/** Labels `website` with its host. Returns null for any scheme but `http` and `https`. */
export function parseWebsiteLink(website: string): ContactLink | null {
  const host = /^https?:\/\/(?:www\.)?([^/?#\s]+)/i.exec(website)?.[1];
  return host ? { label: host, url: website } : null;
}
