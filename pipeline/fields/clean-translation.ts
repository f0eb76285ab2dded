import type { Language } from '@/core/i18n/languages';
import type { PlaceText } from '@/pipeline/catalog-content';
import { findForeignScript, isWrittenIn } from '@/pipeline/languages/scripts';

import { cleanDescription, cleanLine } from './clean-text';
import { parseTitle } from './parse-title';

/** Cleans a publisher's translation, and drops each field that is not written in `language`. */
export function cleanTranslation(text: PlaceText, language: Language): PlaceText {
  const keepIfTranslated = (line: string): string | undefined =>
    /\p{L}/u.test(line) && !findForeignScript(line, language) ? line : undefined;

  const { name } = parseTitle(text.name ?? '');
  const description = cleanDescription(text.description, name);
  return {
    name: keepIfTranslated(name),
    address: keepIfTranslated(cleanLine(text.address)),
    description: description && isWrittenIn(description, language) ? description : undefined,
  };
}
