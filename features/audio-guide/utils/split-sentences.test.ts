import fc from 'fast-check';

import { LANGUAGES } from '@/core/i18n/languages';
import { MAX_UTTERANCE_LENGTH } from '@/services/speech/speech-service';

import { splitSentences } from './split-sentences';

function listDisplayedSentences(text, language) {
  return splitSentences({ text, language }).map(({ start, end }) => text.slice(start, end));
}

it.each([
  ['en', ['The pagoda is 6.5 m. tall.', 'Its base is 2.1 m.', 'Is it old?', 'Yes!']],
  ['en', ['Dr. J. Kim climbed Mt. Halla with the U.S. Army.', 'It is Monument No. 182.']],
  ['en', ['Sejong (r. 1418–1450. Fourth king) ruled c. 1420.', 'He said “Read.”', 'See www.example.com.']],
  ['en', ['1. Enter the gate.', '2. Turn left.']],
  ['es', ['Se fundó en el s. VIII d. C. junto a la Avda. Central.', '¿Lo sabías?', '¡Mide 6,5 m!']],
  ['pt', ['O Sr. Kim ergueu-o no séc. XIV com 1.200 pedras.', 'É um templo.']],
  ['vi', ['Chùa nằm ở TP. Gyeongju.', 'Đây là di sản.']],
  ['id', ['Kuil ini ada di Jl. Bulguk No. 385.', 'Luasnya 1.500 meter persegi.']],
  ['ko', ['높이는 6.5m이다.', '1962. 12. 20. 국보로 지정되었다.', '가 볼까요?']],
  [
    'th',
    [
      'พระราชวังแห่งนี้เป็นพระราชวังหลักที่สร้างขึ้นเมื่อ ค.ศ. 1395 โดยพระเจ้าแทโจ',
      'ภายในมีอาคารต่าง ๆ และเจดีย์หินสูง 6.5 ม. ให้ชมตลอดทั้งปี',
    ],
  ],
])('splits %s text at spaces: %j', (language, expectedSentences) => {
  expect(listDisplayedSentences(expectedSentences.join(' '), language)).toEqual(expectedSentences);
});

it.each([
  ['ja', ['高さは6.5mです。', '王は「美しい。」と言いました。', '本当？']],
  ['zh-Hans', ['塔高6.5米（重建于1867年。现为国宝）。', '他说：“好看！”', '欢迎参观。']],
  ['zh-Hant', ['這是「正宮。」', 'app裡也有介紹。']],
  ['ko', ['조선의 법궁이다.', '1395년에 세웠다.', '지금은 공원이다.']],
])('splits %s text without spaces: %j', (language, expectedSentences) => {
  expect(listDisplayedSentences(expectedSentences.join(''), language)).toEqual(expectedSentences);
});

it('ends a sentence at a line break', () => {
  expect(listDisplayedSentences('  History\r\n\nBuilt in 751. ', 'en')).toEqual(['History', 'Built in 751.']);
});

it('covers bracketed Hanja in the range and omits it from the spoken text', () => {
  const sentences = splitSentences({ text: '경복궁(景福宮)이다. 크다.', language: 'ko' });

  expect(sentences).toEqual([
    { start: 0, end: 11, spokenText: '경복궁이다.' },
    { start: 12, end: 15, spokenText: '크다.' },
  ]);
});

it.each(['', ' \n ', '* * *', '(景福宮)'])('finds no sentence in %j', (text) => {
  expect(splitSentences({ text, language: 'ko' })).toEqual([]);
});

describe('a sentence over MAX_UTTERANCE_LENGTH', () => {
  it('is split after a clause', () => {
    const clause = `${'stone '.repeat(30)}wall,`;

    expect(listDisplayedSentences(`${clause} ${clause}`, 'en')).toEqual([clause, clause]);
  });

  it('is split between words when it has no punctuation', () => {
    const text = 'pavilion '.repeat(50).trim();

    const chunks = listDisplayedSentences(text, 'en');

    expect(chunks).toHaveLength(2);
    expect(chunks.join(' ')).toBe(text);
  });

  it.each([
    ['th', 'ก', 'ที่'],
    ['zh-Hant', '大', '\u{20BB7}'],
  ])('is split between whole %s characters when it has no space', (language, prefix, character) => {
    const [, secondChunk] = listDisplayedSentences(prefix + character.repeat(2000), language);

    expect(secondChunk).toMatch(new RegExp(`^(${character})+$`, 'u'));
  });
});

it('covers every letter once, in order, with sentences within MAX_UTTERANCE_LENGTH', () => {
  const fragment = fc.constantFrom(...'Mt.| |. |\n|。|(|)|6.5|Gate|, |이다.|ที่นี่'.split('|'), 'x'.repeat(170));
  const listLetters = (text) => text.match(/[\p{L}\p{N}]/gu);

  fc.assert(
    fc.property(
      fc.array(fragment, { size: 'medium' }),
      fc.constantFrom(...LANGUAGES),
      (fragments, language) => {
        // Hangul alone in brackets is a gloss in other languages, and is omitted by design.
        const text = fragments.filter((value) => language === 'ko' || value !== '이다.').join('');

        const sentences = listDisplayedSentences(text, language);

        expect(listLetters(sentences.join(''))).toEqual(listLetters(text));
        expect(sentences.filter(({ length }) => length > MAX_UTTERANCE_LENGTH)).toEqual([]);
      },
    ),
    { seed: 1395, numRuns: 500 },
  );
});
