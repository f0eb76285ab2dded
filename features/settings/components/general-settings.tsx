import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/primitives/card';
import { ActionRow } from '@/components/primitives/icon-row';
import { LanguageList } from '@/components/primitives/language-list';
import { OptionList } from '@/components/primitives/option-list';
import { Section } from '@/components/primitives/section';
import { Sheet } from '@/components/primitives/sheet';
import { LANGUAGE_ENDONYMS } from '@/core/i18n/languages';
import { THEME_MODES, type Settings } from '@/core/settings/settings';
import { useSetting, useUpdateSettings } from '@/services/runtime/use-settings';

export function GeneralSettings(): ReactNode {
  const { t } = useTranslation();
  const language = useSetting('language');
  const themeMode = useSetting('themeMode');
  const updateSettings = useUpdateSettings();
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function applyChoice(changes: Partial<Settings>): void {
    closeSheet();
    updateSettings(changes);
  }

  return (
    <Section title={t('settings.general')}>
      <Card>
        <ActionRow
          icon="language-outline"
          title={t('settings.language')}
          subtitle={LANGUAGE_ENDONYMS[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ActionRow
          icon="contrast-outline"
          title={t('settings.theme')}
          subtitle={t(`settings.themeModes.${themeMode}`)}
          onPress={() => setOpenSheet('theme')}
        />
      </Card>

      {openSheet === 'language' && (
        <Sheet title={t('settings.language')} onClose={closeSheet}>
          <LanguageList onSelect={(value) => applyChoice({ language: value })} />
        </Sheet>
      )}

      {openSheet === 'theme' && (
        <Sheet title={t('settings.theme')} onClose={closeSheet}>
          <OptionList
            options={THEME_MODES.map((value) => ({ value, label: t(`settings.themeModes.${value}`) }))}
            selectedValue={themeMode}
            onSelect={(value) => applyChoice({ themeMode: value })}
          />
        </Sheet>
      )}
    </Section>
  );
}
