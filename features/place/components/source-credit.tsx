import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/primitives/typography';
import type { Publisher } from '@/core/catalog/place-attributes';

import { useTranslator } from '../hooks/use-translator';
import { joinPhrases } from '../utils/phrase-rules';

export function SourceCredit({ publishers }: Readonly<{ publishers: readonly Publisher[] }>): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const names = publishers.map((publisher) => t(`place.credit.publisher.${publisher}`));

  return (
    <View>
      <Typography variant="caption" color="secondaryText">
        {t('place.credit.sources', { publishers: joinPhrases(translator, names) })}
      </Typography>
      {publishers.includes('dapsa') && (
        <Typography variant="caption" color="secondaryText">
          {t('place.credit.modelWritten')}
        </Typography>
      )}
    </View>
  );
}
