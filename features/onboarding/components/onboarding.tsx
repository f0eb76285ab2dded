import { useState, type ReactNode } from 'react';

import { LanguageStep } from './language-step';
import { LocationStep } from './location-step';

export function Onboarding(): ReactNode {
  const [isLanguageChosen, setIsLanguageChosen] = useState(false);
  if (!isLanguageChosen) return <LanguageStep onContinue={() => setIsLanguageChosen(true)} />;
  return <LocationStep onBack={() => setIsLanguageChosen(false)} />;
}
