import { createI18n } from '@/core/i18n/create-i18n';

import { translateClosingDays } from './translate-closing-days';
import { translateFee } from './translate-fee';
import { translateHours } from './translate-hours';
import { translateParking } from './translate-parking';
import { translatePetConditions } from './translate-pet-conditions';

const english = { t: createI18n('en').t, language: 'en' };
const japanese = { t: createI18n('ja').t, language: 'ja' };

describe('hours', () => {
  it.each([
    ['', []],
    ['상시 개방', ['Always open']],
    ['09:10 ~ 18:20', ['09:10–18:20']],
    ['매일 00:00~24:00', ['Daily: 24 hours']],
    ['일출~일몰', ['Sunrise to sunset']],
    ['09:10~18:20 (입장 마감 17:15)', ['09:10–18:20 (last entry 17:15)']],
    ['화~금 09:10~18:20, 토 10:10~14:20', ['Tuesday–Friday: 09:10–18:20', 'Saturday: 10:10–14:20']],
    [
      '[하절기(4월~9월)]- 08:10~19:20[1월/10~12월] 09:10~17:20',
      ['Summer, Apr–Sep: 08:10–19:20', 'Jan, Oct–Dec: 09:10–17:20'],
    ],
    ['09:10~18:20 ※ 전화 문의', ['09:10–18:20', 'Call for details']],
  ])('translates %j', (hours, lines) => {
    expect(translateHours(english, hours)).toEqual({ lines, untranslatedText: '' });
  });

  it.each([
    '전시관 09:10~18:20',
    '09:10~18:20 (월요일 제외)',
    '09:10~18:20 (하절기)',
    '하절기 09:10~18:20 동절기 09:10~',
    '29:00~31:00',
    '상시 통제',
    '상시 10:10~19:20',
  ])('leaves %j as published', (hours) => {
    expect(translateHours(english, hours)).toEqual({ lines: [], untranslatedText: hours });
  });

  it('keeps an unknown remark beside the translated times', () => {
    expect(translateHours(english, '09:10~18:20 ※ 눈이 오면 통제')).toEqual({
      lines: ['09:10–18:20'],
      untranslatedText: '※ 눈이 오면 통제',
    });
  });

  it('uses the month names and punctuation of the language', () => {
    expect(translateHours(japanese, '3~5월 09:10~18:20 (입장마감 17:15)').lines).toEqual([
      '3月–5月：09:10–18:20（最終入場 17:15）',
    ]);
  });
});

describe('closing days', () => {
  it.each([
    [null, [], []],
    ['연중 무휴', [], ['Open all year']],
    [null, ['tuesday'], ['Closed every Tuesday']],
    ['주말 / 공휴일', ['sunday', 'saturday'], ['Closed every Saturday, Sunday', 'Closed on public holidays']],
    ['1월 1일, 설·추석 당일', [], ['Closed on January 1', 'Closed on Lunar New Year’s Day and Chuseok Day']],
    [
      '매주 목요일 (단, 목요일이 공휴일인 경우 다음날 휴관)',
      ['thursday'],
      ['Closed every Thursday', 'If the closing day is a public holiday, it closes the next day instead'],
    ],
  ])('translates %j with closedWeekdays %j', (closingDays, closedWeekdays, lines) => {
    expect(translateClosingDays(english, { closingDays, closedWeekdays })).toEqual({
      lines,
      untranslatedText: '',
    });
  });

  it.each(['매달 둘째 목요일', '공휴일 다음날', '연중무휴 (전시관은 목요일 휴관)', '매주 목요일'])(
    'leaves %j as published without closedWeekdays',
    (closingDays) => {
      expect(translateClosingDays(english, { closingDays, closedWeekdays: [] })).toEqual({
        lines: [],
        untranslatedText: closingDays,
      });
    },
  );

  it('states the weekly day beside an unclear text', () => {
    const closingDays = '매주 목요일, 창립기념일';

    expect(translateClosingDays(english, { closingDays, closedWeekdays: ['thursday'] })).toEqual({
      lines: ['Closed every Thursday'],
      untranslatedText: closingDays,
    });
  });
});

describe('fee', () => {
  it.each([
    ['무료', ['Free']],
    ['4500원', ['4,500 won']],
    ['무료 (일부 유료)', ['Free', 'Some parts have a fee']],
    ['어른 12,500원\n어린이 700원', ['Adults 12,500 won', 'Children 700 won']],
  ])('translates %j', (fee, lines) => {
    expect(translateFee(english, fee)).toEqual({ lines, untranslatedText: '' });
  });

  it.each(['무료(6세 이하)', '어린이 무료', '4,500원~9,000원', '4,50원'])('leaves %j as published', (fee) => {
    expect(translateFee(english, fee)).toEqual({ lines: [], untranslatedText: fee });
  });

  it('does not translate the prices under an unknown heading', () => {
    expect(translateFee(english, '어른 4,500원\n[단체]\n어른 3,500원')).toEqual({
      lines: ['Adults 4,500 won'],
      untranslatedText: '[단체]\n어른 3,500원',
    });
  });
});

describe('parking', () => {
  it.each([
    ['가능', ['Available']],
    ['불가능', ['Not available']],
    ['가능 (약 소형 33대 / 대형 2대) 요금 (무료)', ['Available', 'No charge']],
  ])('translates %j', (parking, lines) => {
    expect(translateParking(english, parking)).toEqual({ lines, untranslatedText: '' });
  });

  it('leaves a restricted permission as published', () => {
    expect(translateParking(english, '가능 (예약 차량만)')).toEqual({
      lines: [],
      untranslatedText: '가능 (예약 차량만)',
    });
  });
});

describe('pet conditions', () => {
  it.each([
    ['목줄, 배변봉투', ['Keep on a leash', 'Bring waste bags']],
    ['목줄\n목줄 착용', ['Keep on a leash']],
    [
      '전 견종 동반 가능\n맹견의 경우, 입마개 착용 필수',
      ['All dog breeds', 'Dangerous breeds must wear a muzzle'],
    ],
    ['맹견 제외 전 견종 동반 가능', ['All dog breeds except dangerous ones']],
    ['11kg 이하 동반 가능', ['Up to 11 kg']],
    ['입장 가능 크기: 11kg 미만', ['Under 11 kg']],
    ['케이지 이용\n추가 요금: 2,500원', ['Use a carrier', 'Extra fee: 2,500 won']],
  ])('translates %j', (conditions, lines) => {
    expect(translatePetConditions(english, conditions)).toEqual({ lines, untranslatedText: '' });
  });

  it('leaves a whole line as published when part of it is unknown', () => {
    expect(translatePetConditions(english, '목줄, 케이지 중 택일\n배변봉투')).toEqual({
      lines: ['Bring waste bags'],
      untranslatedText: '목줄, 케이지 중 택일',
    });
  });
});
