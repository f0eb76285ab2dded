import { translatePhrases, type PhraseRule, type TranslatedFact, type Translator } from './phrase-rules';
import { formatWon, WON_AMOUNT } from './translate-fee';

const WEIGHT = '^(?:입장가능크기:)?(\\d+)kg';

const PET_RULES: readonly PhraseRule[] = [
  [/^입장가능크기:모두가능$/, 'place.pets.allSizes'],
  [/^입장가능크기:소형$/, 'place.pets.small'],
  [/^입장가능크기:소형\/중형$/, 'place.pets.smallAndMedium'],
  [new RegExp(`${WEIGHT}이하(?:동반가능)?$`), ({ t }, weight) => t('place.pets.maxWeight', { weight })],
  [new RegExp(`${WEIGHT}미만(?:동반가능)?$`), ({ t }, weight) => t('place.pets.underWeight', { weight })],
  [/^(?:맹견제외전견종동반가능|전견종동반가능\(맹견제외\))/, 'place.pets.exceptDangerousBreeds'],
  [/^전견종(?:동반|출입)가능/, 'place.pets.allBreeds'],
  [/^이동장\(켄넬\)에들어가는전견종동반가능/, 'place.pets.allBreedsInCarrier'],
  [/^목줄(?:착용)?(?:필수)?/, 'place.pets.leash'],
  [/^배변봉투지참및배변처리필수/, 'place.pets.cleanUp'],
  [/^배변봉투(?:필수)?/, 'place.pets.wasteBags'],
  [/^맹견(?:의경우,?)?입마개(?:착용)?필수/, 'place.pets.dangerousBreedMuzzle'],
  [/^입마개착용/, 'place.pets.muzzle'],
  [/^(?:이동장\(켄넬\)사용|케이지(?:이용)?)/, 'place.pets.carrier'],
  [/^반려동물유모차탑승/, 'place.pets.stroller'],
  [/^매너벨트착용/, 'place.pets.bellyBand'],
  [/^(?:안고있어야함|안기)/, 'place.pets.carried'],
  [/^야외만(?:반려동물)?동반가능/, 'place.pets.outdoorsOnly'],
  [/^실내(?:는|시설은?)동반불가/, 'place.pets.notIndoors'],
  [/^해수욕장개장기간에는동반이제한될수있음/, 'place.pets.beachSeason'],
  [/^제한사항없음/, 'place.pets.noRestrictions'],
  [
    new RegExp(`^추가요금:${WON_AMOUNT}$`),
    (translator, amount) => translator.t('place.pets.surcharge', { price: formatWon(translator, amount) }),
  ],
];

/** Each line of `conditions` stands alone, so an unclear line leaves the others translatable. */
export function translatePetConditions(translator: Translator, conditions: string): TranslatedFact {
  const lines: string[] = [];
  const untranslatedLines: string[] = [];
  for (const condition of conditions.split('\n')) {
    const phrases = translatePhrases(translator, PET_RULES, condition);
    if (phrases) lines.push(...phrases);
    else untranslatedLines.push(condition);
  }
  return { lines: [...new Set(lines)], untranslatedText: untranslatedLines.join('\n') };
}
