import type { PlaceType } from '@/core/catalog/place-attributes';
import type { Region } from '@/core/geo/regions';
import type { Language } from '@/core/i18n/languages';

/** Comma-separated names that travellers use besides those of the interface. */
export const REGION_SYNONYMS: Partial<Record<Region, string>> = {
  seoul: '서울시, 서울특별시, 首尔市, 汉城',
  busan: '부산시, 부산광역시, 釜山市, プサン',
  daegu: '대구시, 대구광역시, テグ',
  incheon: '인천시, 인천광역시, インチョン',
  gwangju: '광주광역시, クァンジュ',
  daejeon: '대전시, 대전광역시, テジョン',
  ulsan: '울산시, 울산광역시, ウルサン',
  gyeonggi: '경기, 경기도, Gyeonggi-do, 京畿, 京畿道',
  gangwon: '강원, 강원도, Gangwon-do, 江原, 江原道',
  chungbuk: '충북, 충청북도, Chungcheongbuk-do, North Chungcheong',
  chungnam: '충남, 충청남도, Chungcheongnam-do, South Chungcheong',
  jeonbuk: '전북, 전라북도, Jeollabuk-do, North Jeolla',
  jeonnam: '전남, 전라남도, Jeollanam-do, South Jeolla',
  gyeongbuk: '경북, 경상북도, Gyeongsangbuk-do, North Gyeongsang',
  gyeongnam: '경남, 경상남도, Gyeongsangnam-do, South Gyeongsang',
  jeju: '제주도, Jeju-do, Jeju Island, 济州, 济州岛, チェジュ, Isla de Jeju, Ilha de Jeju, Đảo Jeju, Pulau Jeju, เกาะเชจู',
};

/** Comma-separated words for a place type besides its name in the interface. */
export const PLACE_TYPE_SYNONYMS: Partial<Record<PlaceType, Partial<Record<Language, string>>>> = {
  palace: { ko: '고궁', ja: '王宮, 古宮', vi: 'cung', th: 'วัง' },
  temple: { ko: '절', ja: '寺, お寺', 'zh-Hans': '寺庙, 寺院', id: 'kuil, candi, wihara' },
  fortress: { en: 'castle, fort', es: 'castillo', pt: 'castelo', vi: 'pháo đài' },
  tomb: { ko: '무덤' },
  village: { es: 'aldea, pueblo', pt: 'aldeia, vila', id: 'desa, kampung' },
  gallery: { en: 'gallery, galleries, art museum' },
  theater: { en: 'theater' },
  'theme-park': { ko: '놀이공원', en: 'amusement park', ja: '遊園地', 'zh-Hans': '游乐园', th: 'สวนสนุก' },
  mountain: { en: 'mount, mt', es: 'monte', pt: 'monte', th: 'เขา' },
  beach: {
    ko: '해변, 해수욕장',
    ja: 'ビーチ, 海水浴場',
    'zh-Hans': '海滩, 沙滩',
    vi: 'biển',
    th: 'หาด, ทะเล',
  },
  'hot-spring': { en: 'onsen', es: 'termas', th: 'ออนเซ็น' },
  viewpoint: { en: 'lookout' },
  festival: { ko: '페스티벌', ja: '祭り, フェスティバル', pt: 'festivais' },
};
