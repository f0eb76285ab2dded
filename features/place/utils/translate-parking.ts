import { translateLines, type PhraseRule, type TranslatedFact, type Translator } from './phrase-rules';

/** A count of spaces, such as `약 소형 30대`. It does not change the answer, so it is not shown. */
const CAPACITY = '(?:[약총]?(?:(?:소형|중형|대형|승용차|버스|장애인)약?)?\\d[\\d,]*여?대(?:이상)?[/,]?)';

const PARKING_RULES: readonly PhraseRule[] = [
  [/^(?:주차)?(?:불가능?|없음)/, 'place.parking.unavailable'],
  [new RegExp(`^(?:주차)?(?:가능|있음)(?:\\(${CAPACITY}+\\))?`), 'place.parking.available'],
  [/^(?:요금\(?)?무료/, 'place.parking.free'],
  [/^(?:요금\(?)?유료/, 'place.parking.paid'],
  [/^인근공영주차장이용/, 'place.parking.nearbyLot'],
];

export function translateParking(translator: Translator, parking: string): TranslatedFact {
  return translateLines(translator, PARKING_RULES, parking);
}
