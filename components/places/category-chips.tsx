import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/primitives/chip';
import { CATEGORIES, type Category } from '@/core/catalog/place-attributes';

import { CATEGORY_ICONS } from './place-glyphs';

type CategoryChipsProps = Readonly<{
  selectedCategories: readonly Category[];
  onChange: (categories: Category[]) => void;
}>;

/** One multi-select chip per category, for a `ChipRow`. */
export function CategoryChips({ selectedCategories, onChange }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();

  return CATEGORIES.map((category) => {
    const isSelected = selectedCategories.includes(category);
    const otherCategories = selectedCategories.filter((selected) => selected !== category);
    return (
      <Chip
        key={category}
        label={t(`common.category.${category}`)}
        icon={CATEGORY_ICONS[category]}
        color={category}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? otherCategories : [...otherCategories, category])}
      />
    );
  });
}
