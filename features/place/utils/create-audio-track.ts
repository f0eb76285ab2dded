import type { PlaceWithTexts } from '@/core/catalog/place-texts';
import type { AudioTrack } from '@/features/audio-guide/utils/audio-track';

import { composeOpeningLine } from './opening-line';
import type { Translator } from './phrase-rules';

/** A place without a description is read as its name and opening line. */
export function createAudioTrack({ t, language }: Translator, place: PlaceWithTexts): AudioTrack {
  const description = place.description ?? {
    text: t('place.opening.withName', { name: place.name, openingLine: composeOpeningLine(t, place) }),
    language,
  };
  return { placeId: place.id, name: place.name, description };
}
