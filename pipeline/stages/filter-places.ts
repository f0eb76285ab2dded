import { isPlaceId } from '@/core/catalog/place-attributes';
import type { MergedPlace, Rejection, RejectionReason, StageResult } from '@/pipeline/place-record';

const SERVICE_PATTERN =
  /(?:[병의]원|클리닉|치과|성형외과|피부과|여행사|찜질방?|사우나|불가마|한증막|마사지|에스테틱|안내소|안내센터|정보센터|주차장|화장실|휴게소|터미널|호텔|콘도|펜션|리조트|캠핑장|야영장|글램핑|골프장|컨트리클럽|수련[원관]|연수원|협동조합|주식회사|축제|휠체어구간|탐방지원센터)$/;
const COMMUNITY_FACILITY_PATTERN =
  /(?:도서관|문화원|회관|문화의집|문화센터|복지관|체육관|체육센터|경기장|운동장|아트홀|예술의전당|컨벤션센터|평생학습[관원]|시네마|영화관|서점|책방|문고|대학교|캠퍼스)$/;
const BUSINESS_PATTERN = /리조트|호텔|책방|서점|글방|키즈카페|등기소|청년센터|체육관|택시|보존회|협회/;
const PROTECTED_BREED_PATTERN = /(?:진도개|동경이|삽살개|의오계|흑돼지|흑우|제주마|의한란)$/;
const NON_FESTIVAL_PATTERN = /정기(?:공연|연주회)|체육대회|기획(?:공연|전시)|[시군구]민의날/;

/** The tourism office translates a library or a hall only when it draws visitors. */
function isVisitorAttraction({ tourTranslations }: MergedPlace): boolean {
  return tourTranslations?.en !== undefined;
}

function isSight(place: MergedPlace): boolean {
  const name = place.name.replaceAll(' ', '');
  if (place.placeType === 'festival') return !NON_FESTIVAL_PATTERN.test(name);
  if (place.designation) return !PROTECTED_BREED_PATTERN.test(name);
  if (SERVICE_PATTERN.test(name) || (place.placeType === 'sight' && BUSINESS_PATTERN.test(name)))
    return false;
  const isFiledAsFacility =
    place.isFacility && ['sight', 'theater', 'experience', 'hot-spring'].includes(place.placeType);
  return isVisitorAttraction(place) || !(isFiledAsFacility || COMMUNITY_FACILITY_PATTERN.test(name));
}

function findRejectionReason(place: MergedPlace): RejectionReason | undefined {
  if (place.editorial) return undefined;
  if (!isPlaceId(place.id)) return 'invalid-id';
  if (!place.latinName) return 'no-readable-name';
  if (place.records.every(({ isIntangible }) => isIntangible)) return 'intangible';
  if (place.placeType === 'festival' && !place.festivalDates) return 'invalid-dates';
  return isSight(place) ? undefined : 'not-a-sight';
}

export function listRejections({ records }: MergedPlace, reason: RejectionReason): Rejection[] {
  return records.map((record) => ({ reason, record }));
}

/** Leaves out what nobody can visit, or would visit as a sight. */
export function filterPlaces(places: readonly MergedPlace[]): StageResult<MergedPlace> {
  const result: StageResult<MergedPlace> = { accepted: [], rejections: [] };
  for (const place of places) {
    const reason = findRejectionReason(place);
    if (reason) result.rejections.push(...listRejections(place, reason));
    else result.accepted.push(place);
  }
  return result;
}
