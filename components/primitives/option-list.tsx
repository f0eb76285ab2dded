import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '@/core/i18n/languages';
import { SPACING } from '@/core/theme/tokens';

import { Icon } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

type OptionListProps<Value> = Readonly<{
  options: readonly { value: Value; label: string; detail?: string; language?: Language }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}>;

/** A single-choice list. */
export function OptionList<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  return (
    <View role="radiogroup">
      {options.map(({ value, label, detail, language }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={isSelected}
            hasHaptics
            onPress={() => onSelect(value)}
            style={styles.option}
          >
            <View style={styles.text}>
              <Typography color={isSelected ? 'accent' : 'text'} language={language}>
                {label}
              </Typography>
              {detail !== undefined && (
                <Typography variant="caption" color="secondaryText">
                  {detail}
                </Typography>
              )}
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size="lg"
              color={isSelected ? 'accent' : 'secondaryText'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xxs,
  },
});
