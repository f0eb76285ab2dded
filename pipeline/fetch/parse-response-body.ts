import { XMLParser } from 'fast-xml-parser';

/** Values stay strings, because codes such as `ccbaAsno` have leading zeros. */
const xmlParser = new XMLParser({ parseTagValue: false, isArray: (tagName) => tagName === 'item' });

/** Parses XML or JSON. Returns null for a malformed or truncated `body`, since parser errors quote it. */
export function parseResponseBody(body: string): unknown {
  const text = body.trim();
  try {
    return text.startsWith('<') ? xmlParser.parse(text, true) : JSON.parse(text);
  } catch {
    return null;
  }
}
