import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/places/place-glyphs';
import { Badge } from '@/components/primitives/badge';
import { Typography } from '@/components/primitives/typography';
import type { PlaceDetail } from '@/core/catalog/place-detail';
import { SPACING, type TextVariant } from '@/core/theme/tokens';
import { useFontScale } from '@/core/theme/use-font-scale';
import { useDistanceLabel } from '@/services/location/use-distance-label';

import { formatArea } from '../utils/opening-line';

const MAX_TITLE_LENGTH = 44;
const MAX_TITLE_WORD_LENGTH = 14;

/** In the title size, a long name fills a small screen and a long word breaks in the middle. */
function selectNameVariant(name: string, fontScale: number): TextVariant {
  const hasLongWord = name.split(' ').some((word) => word.length * fontScale > MAX_TITLE_WORD_LENGTH);
  return hasLongWord || name.length * fontScale > MAX_TITLE_LENGTH ? 'heading' : 'title';
}

type PlaceHeadingProps = Readonly<{ place: PlaceDetail }>;

/** A leaf, so that a location fix re-renders nothing else. */
function AreaLine({ place }: PlaceHeadingProps): ReactNode {
  const { t } = useTranslation();
  const distance = useDistanceLabel(place);
  return (
    <View style={[styles.row, styles.area]}>
      {distance !== null && <Typography variant="label">{distance}</Typography>}
      <Typography variant="caption" color="secondaryText">
        {formatArea(t, place)}
      </Typography>
    </View>
  );
}

export function PlaceHeading({ place }: PlaceHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { name, koreanName, category, designation, era } = place;
  const nameVariant = selectNameVariant(name, useFontScale());

  return (
    <View style={styles.heading}>
      <Typography role="heading" variant={nameVariant} language={place.nameLanguage} selectable>
        {name}
      </Typography>
      {koreanName !== null && koreanName !== name && (
        <Typography variant="strong" color="secondaryText" language="ko" selectable>
          {koreanName}
        </Typography>
      )}
      <AreaLine place={place} />
      <View style={[styles.row, styles.badges]}>
        <Badge label={t(`common.category.${category}`)} color={category} icon={CATEGORY_ICONS[category]} />
        {place.worldHeritageName !== null && (
          <Badge label={t('place.worldHeritage')} color="accent" icon="earth" />
        )}
        {place.isTop100 && <Badge label={t('place.top100')} color="accent" icon="star" />}
        {designation && <Badge label={t(`common.designation.${designation}`)} />}
        {era && <Badge label={t(`place.era.${era}`)} />}
        {place.isPetFriendly && <Badge label={t('common.petFriendly')} icon="paw" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xxs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  area: { alignItems: 'baseline', rowGap: 0 },
  badges: { marginTop: SPACING.xs },
});
