import { mapValues, pickBy } from 'es-toolkit';

import type { PublisherRecord } from './dataset';

/** Ids and URLs are exempt, because their digits can look like a phone number. */
const EXEMPT_FIELDS = ['contentid', 'ccbaCpno', 'firstimage', 'imageUrl', 'homepage'];
const HERITAGE_DESCRIPTION_FIELD = 'content';

const MOBILE_NUMBER_PATTERN = /(?<!\d\.?)(?:\+82[- ]?|0)1[016-9][-. )]?\d{3,4}[-. ]?\d{4}(?!\d)/g;
const EMAIL_ADDRESS_PATTERN = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/g;
const OWNER_PATTERN = /소유자|소장자/;
const SENTENCE_BOUNDARY_PATTERN = /(?<=다\.|\n)/;

function removeOwnerSentences(text: string): string {
  return text
    .split(SENTENCE_BOUNDARY_PATTERN)
    .filter((sentence) => !OWNER_PATTERN.test(sentence))
    .join('');
}

function cleanValue(value: string, fieldName: string): string {
  if (EXEMPT_FIELDS.includes(fieldName)) return value;
  const text = fieldName === HERITAGE_DESCRIPTION_FIELD ? removeOwnerSentences(value) : value;
  return text.replace(EMAIL_ADDRESS_PATTERN, '').replace(MOBILE_NUMBER_PATTERN, '').trim();
}

/** Removes mobile numbers, e-mail addresses and the sentences about the owner of a heritage item. */
export function removePersonalData(record: PublisherRecord): PublisherRecord {
  return pickBy(mapValues(record, cleanValue), (value) => value !== '') as PublisherRecord;
}
