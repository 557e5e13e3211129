import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from '..';
import {MIN_TOUCH_SIZE, radius, useColors} from '../../theme';

export interface Choice {
  value: number;
  label: string;
  accessibleName: string;
}

interface ChoiceRowProps {
  label: string;
  choices: Choice[];
  value: number;
  onChange(value: number): void;
}

/** A labelled row of round choices that share the width. */
export const ChoiceRow = ({
  label,
  choices,
  value,
  onChange,
}: ChoiceRowProps) => {
  const colors = useColors();
  return (
    <>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {choices.map(choice => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-label={choice.accessibleName}
              aria-checked={isSelected}
              hitSlop={2}
              onPress={() => onChange(choice.value)}
              style={[
                styles.choice,
                {
                  backgroundColor:
                    colors[isSelected ? 'primary' : 'surfaceVariant'],
                },
              ]}>
              <Text
                variant="button"
                color={isSelected ? 'onPrimary' : 'onSurface'}
                maxFontSizeMultiplier={1.2}
                style={styles.text}>
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 4},
  choice: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: {fontSize: 15},
});
