import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from '..';
import type {Week} from '../../services/api';
import {radius, useColors} from '../../theme';
import {formatWeek} from '../../utils/time';

interface WeekStepperProps {
  /** Undefined while the week loads. */
  week: Week | undefined;
  onChange(weekKey: string): void;
}

export const WeekStepper = ({week, onChange}: WeekStepperProps) => {
  const {previousKey, nextKey} = week ?? {};
  return (
    <View style={[styles.stepper, {backgroundColor: useColors().surface}]}>
      <IconButton
        icon="chevron-left"
        label="Previous week"
        isDisabled={!previousKey}
        onPress={() => previousKey && onChange(previousKey)}
      />
      <Text variant="label" isCentered style={styles.label}>
        {week && (nextKey ? formatWeek(week) : 'This week')}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next week"
        isDisabled={!nextKey}
        onPress={() => nextKey && onChange(nextKey)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
  },
  label: {flex: 1},
});
