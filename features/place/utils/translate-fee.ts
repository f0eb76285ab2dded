import { translateLines, type PhraseRule, type TranslatedFact, type Translator } from './phrase-rules';

export const WON_AMOUNT = '(\\d{1,3}(?:,\\d{3})+|\\d+)원';

export function formatWon({ t }: Translator, amount: string): string {
  return t('place.fee.won', { amount: Number(amount.replaceAll(',', '')) });
}

function createTicketRule(koreanLabel: string, ticketType: 'adult' | 'youth' | 'child'): PhraseRule {
  return [
    new RegExp(`^(?:${koreanLabel}):?${WON_AMOUNT}`),
    (translator, amount) =>
      translator.t(`place.fee.ticket.${ticketType}`, { price: formatWon(translator, amount) }),
  ];
}

const FEE_RULES: readonly PhraseRule[] = [
  [/^(?:입장료|관람료|전부)?무료/, 'place.fee.free'],
  [/^유료/, 'place.fee.paid'],
  [/^일부(?:체험)?(?:프로그램)?유료/, 'place.fee.partlyPaid'],
  [new RegExp(`^${WON_AMOUNT}$`), formatWon],
  createTicketRule('어른|성인', 'adult'),
  createTicketRule('청소년', 'youth'),
  createTicketRule('어린이', 'child'),
];

export function translateFee(translator: Translator, fee: string): TranslatedFact {
  return translateLines(translator, FEE_RULES, fee);
}
