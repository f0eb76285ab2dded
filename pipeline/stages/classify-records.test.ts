import { createRecord, KHS } from '@/dev/testing/pipeline-fixture';

describe('latinName', () => {
  it.each([
    ['해미향교', 'Haemi Hyanggyo Confucian School'],
    ['경주송림리삼층석탑', 'Gyeongju Songnim-ri Three-story Stone Pagoda'],
    ['솔산성', 'Solsanseong Fortress'],
    ['김송운 생가', 'Kim Song-un Birthplace'],
    ['초당두부마을', 'Chodang Tofu Village'],
    ['세계술박물관', 'World Liquor Museum'],
    ['송운폭포와 어린이테마파크', "Songun Falls and Children's Theme Park"],
    ['송운 고인돌 제3호', 'Songun Dolmen No. 3'],
    ['건륭17년명 청동북', 'Qianlong Year 17 Bronze Gong'],
    ['묘법연화경 권제1', 'Lotus Sutra Volume 1'],
    ['김송운 필 산수도', 'Kim Song-un Landscape Painting'],
    ['김종길 가옥', 'Kim Jong-gil House'],
    ['김송운 장군 묘', 'General Kim Song-un Tomb'],
    ['동화사석탑', 'Donghwasa Stone Pagoda'],
    ['송운사벽암당부도', 'Songunsa Byeogamdang Stupa'],
    ['송운2리해변', 'Songun 2-ri Beach'],
    ['송운미술관 솔밑점', 'Songun Art Museum Solmit Branch'],
  ])('reads %s as %s', (name, expected) => {
    expect(createRecord(name, { address: '경북 경주시 외동읍 송림리 1' }).latinName).toBe(expected);
  });

  it('does not split a temple name at a term that it contains by chance', () => {
    expect(createRecord('송정사', { typeHint: 'temple' }).latinName).toBe('Songjeongsa Temple');
  });

  it("reads a term as a proper name when it is the record's district", () => {
    expect(createRecord('공주 송운서당', { address: '충남 공주시' }).latinName).toBe(
      'Gongju Songun Seodang Village School',
    );
  });

  it('translates a suffix that follows a term without romanizing it', () => {
    expect(createRecord('레인보우교', { description: '강을 건너는 다리이다.' }).latinName).toBe(
      'Rainbow Bridge',
    );
  });

  it('separates a temple from its hall where the Hanja ends the temple name', () => {
    expect(createRecord('송운사죽림전', { ...KHS, hanja: '松雲寺竹林殿' }).latinName).toBe(
      'Songunsa Jungnimjeon Hall',
    );
  });
});

describe('placeType', () => {
  it.each([
    [{ hanja: '松雲祠' }, 'shrine'],
    [{ description: '선생의 위패를 모신 사당이다.' }, 'shrine'],
    [{ description: '신라 때 창건한 사찰이다.' }, 'temple'],
    [{ description: '연필을 만드는 곳이다.' }, 'sight'],
  ])('reads the final 사 with %j as %s', (fields, expected) => {
    expect(createRecord('송운사', fields).placeType).toBe(expected);
  });

  it.each([
    ['송운리 마애여래좌상', 'statue'],
    ['송운사 목조여래좌상', 'artifact'],
    ['송운일기', 'artifact'],
  ])('tells outdoor stones from movable relics: %s is %s', (name, expected) => {
    expect(createRecord(name, { ...KHS, typeHint: 'artifact' }).placeType).toBe(expected);
  });

  it('takes the type of the first of two joined things', () => {
    expect(createRecord('김송운 묘 및 신도비', KHS).placeType).toBe('tomb');
  });

  it('prefers the name to a category code', () => {
    expect(createRecord('송운폭포 관광지', { typeHint: 'park' }).placeType).toBe('waterfall');
  });
});
