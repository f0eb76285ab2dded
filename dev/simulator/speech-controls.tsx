import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LANGUAGES, type Language } from '@/core/i18n/languages';

import { PanelButton, PanelSection, PanelText, type ControlsProps } from './panel-controls';

export function SpeechControls({ services: { speech } }: ControlsProps): ReactNode {
  const { voiceLanguages, isEngineFailing, utterance } = useStore(speech.store);

  function toggleVoice(language: Language): void {
    speech.store.setState({
      voiceLanguages: voiceLanguages.includes(language)
        ? voiceLanguages.filter((other) => other !== language)
        : [...voiceLanguages, language],
    });
  }

  return (
    <>
      <PanelSection title="Installed voices">
        {LANGUAGES.map((language) => (
          <PanelButton
            key={language}
            label={language}
            isSelected={voiceLanguages.includes(language)}
            onPress={() => toggleVoice(language)}
          />
        ))}
      </PanelSection>
      <PanelSection title="Speech">
        <PanelButton label="Incoming call" onPress={() => speech.endUtterance('interrupted')} />
        <PanelButton
          label="Engine failure"
          isSelected={isEngineFailing}
          onPress={() => speech.store.setState({ isEngineFailing: !isEngineFailing })}
        />
        <PanelText>
          {utterance ? `${utterance.voice.language} at ${utterance.rate}×: ${utterance.text}` : 'Idle'}
        </PanelText>
      </PanelSection>
    </>
  );
}
