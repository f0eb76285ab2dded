import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/primitives/icon';
import { IconDisc } from '@/components/primitives/icon-disc';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import { SPACING, type ColorName } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { useOpenUrl } from '../hooks/use-open-url';
import { useTranslator } from '../hooks/use-translator';
import type { ContactLink } from '../utils/contact-links';
import type { TranslatedFact } from '../utils/phrase-rules';

type FactRowProps = Readonly<{ icon: IconName; label: string; color?: ColorName }>;

export function FactRow({ icon, label, color, children }: PropsWithChildren<FactRowProps>): ReactNode {
  return (
    <View style={styles.row}>
      <IconDisc icon={icon} color={color} />
      <View style={styles.text}>
        <Typography variant="caption" color="secondaryText">
          {label}
        </Typography>
        {children}
      </View>
    </View>
  );
}

function UntranslatedText({ text }: Readonly<{ text: string }>): ReactNode {
  const { t, language } = useTranslator();
  const { colors } = useTheme();
  const koreanText = (
    <Typography language="ko" selectable>
      {text}
    </Typography>
  );

  if (language === 'ko') return koreanText;
  return (
    <View style={[styles.quotation, { borderColor: colors.border }]}>
      {koreanText}
      <Typography variant="caption" color="secondaryText">
        {t('place.facts.asPublished')}
      </Typography>
    </View>
  );
}

/** Renders nothing for an empty `fact`. */
export function TranslatedFactRow({
  fact,
  bulletLines = [],
  ...rowProps
}: FactRowProps & Readonly<{ fact: TranslatedFact; bulletLines?: readonly string[] }>): ReactNode {
  if (fact.lines.length === 0 && fact.untranslatedText === '') return null;
  return (
    <FactRow {...rowProps}>
      {fact.lines.map((line, index) => (
        <Typography key={index}>{line}</Typography>
      ))}
      {bulletLines.map((line, index) => (
        <View key={index} style={styles.bullet}>
          <Typography aria-hidden>{'• '}</Typography>
          <Typography style={styles.text}>{line}</Typography>
        </View>
      ))}
      {fact.untranslatedText !== '' && <UntranslatedText text={fact.untranslatedText} />}
    </FactRow>
  );
}

export function LinkFactRow({
  link,
  ...rowProps
}: FactRowProps & Readonly<{ link: ContactLink }>): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl(t('place.facts.linkFailed'));
  return (
    <Touchable role="link" onPress={() => openUrl(link.url)}>
      <FactRow {...rowProps}>
        <Typography variant="strong" color="accent">
          {link.label}
        </Typography>
      </FactRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xxs },
  text: { flex: 1, gap: SPACING.xxs },
  bullet: { flexDirection: 'row' },
  quotation: { borderLeftWidth: 2, paddingLeft: SPACING.xs },
});
