import type { ReactNode } from 'react';

import { Card } from '@/components/primitives/card';
import { Section } from '@/components/primitives/section';
import { Typography } from '@/components/primitives/typography';
import type { PetPolicy } from '@/core/catalog/place-attributes';
import type { PlaceDetail, VisitorFacts } from '@/core/catalog/place-detail';
import type { ColorName } from '@/core/theme/tokens';

import { LinkFactRow, TranslatedFactRow } from './fact-rows';
import { useTranslator } from '../hooks/use-translator';
import { listPhoneLinks, parseWebsiteLink } from '../utils/contact-links';
import { translateClosingDays } from '../utils/translate-closing-days';
import { translateFee } from '../utils/translate-fee';
import { translateHours } from '../utils/translate-hours';
import { translateParking } from '../utils/translate-parking';
import { translatePetConditions } from '../utils/translate-pet-conditions';

const PET_POLICY_COLORS: Record<PetPolicy, ColorName> = {
  allowed: 'accent',
  partial: 'accent',
  'not-allowed': 'danger',
  unknown: 'secondaryText',
};

function PetRow({ facts: { petPolicy, petConditions } }: Readonly<{ facts: VisitorFacts }>): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const conditions = translatePetConditions(translator, petConditions ?? '');
  const lines = [t(`place.pets.policy.${petPolicy}`)];
  return (
    <TranslatedFactRow
      icon="paw"
      color={PET_POLICY_COLORS[petPolicy]}
      label={t('place.facts.pets')}
      fact={{ ...conditions, lines }}
      bulletLines={conditions.lines}
    />
  );
}

function PhoneRows({ phone }: Readonly<{ phone: string }>): ReactNode {
  const label = useTranslator().t('place.facts.phone');
  const links = listPhoneLinks(phone);
  if (links.length === 0)
    return <TranslatedFactRow icon="call" label={label} fact={{ lines: [], untranslatedText: phone }} />;
  return links.map((link) => <LinkFactRow key={link.url} icon="call" label={label} link={link} />);
}

export function VisitorFactsSection({
  place: { visitorFacts, website, parent },
}: Readonly<{ place: PlaceDetail }>): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const hours = translateHours(translator, visitorFacts.hours ?? '');
  const closingDays = translateClosingDays(translator, visitorFacts);
  const fee = translateFee(translator, visitorFacts.fee ?? '');
  const parking = translateParking(translator, visitorFacts.parking ?? '');
  const websiteLink = parseWebsiteLink(website ?? '');

  return (
    <Section title={t('place.facts.title')}>
      {parent && (
        <Typography variant="caption" color="secondaryText">
          {t('place.facts.ofParent', { name: parent.name })}
        </Typography>
      )}
      <Card>
        <TranslatedFactRow icon="time" label={t('place.facts.hours')} fact={hours} />
        <TranslatedFactRow icon="calendar" label={t('place.facts.closingDays')} fact={closingDays} />
        <TranslatedFactRow icon="ticket" label={t('place.facts.fee')} fact={fee} />
        <TranslatedFactRow icon="car" label={t('place.facts.parking')} fact={parking} />
        <PetRow facts={visitorFacts} />
        <PhoneRows phone={visitorFacts.phone ?? ''} />
        {websiteLink && (
          <LinkFactRow icon="globe-outline" label={t('place.facts.website')} link={websiteLink} />
        )}
      </Card>
    </Section>
  );
}
