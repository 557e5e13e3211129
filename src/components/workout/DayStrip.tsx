import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable, type IconName} from '..';
import type {Day} from '../../services/api';
import {MIN_TOUCH_SIZE, radius, tones, useColors, type Tone} from '../../theme';
import {formatWeekday, formatWeekdayLetter} from '../../utils/time';
import {DaySheet} from './DaySheet';
import {STATE_BADGES} from './labels';

interface DayMark {
  tone: Tone;
  icon?: IconName;
  description: string;
}

/** From the best outcome to the worst. A day shows the first that it has. */
const DAY_MARKS: DayMark[] = [
  {tone: 'success', icon: 'check-bold', description: 'counted'},
  {tone: 'warning', icon: 'timer-sand', description: 'pending'},
  {tone: 'error', icon: 'close', description: 'not counted'},
];
const EMPTY_MARK: DayMark = {tone: 'neutral', description: 'no workout'};

const findMark = (day: Day) =>
  DAY_MARKS.find(mark =>
    day.sessions.some(
      session => STATE_BADGES[session.state].tone === mark.tone,
    ),
  ) ?? EMPTY_MARK;

/** The user's week, day by day. A press on a day lists its sessions. */
export const DayStrip = ({days}: {days: Day[]}) => {
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  return (
    <View style={styles.strip}>
      {days.map(day => {
        const {tone, icon, description} = findMark(day);
        const background = colors[tones[tone].background];
        return (
          <Touchable
            key={day.date}
            aria-label={`${day.isToday ? 'Today' : formatWeekday(day.date)}, ${description}`}
            onPress={() => setSelectedDate(day.date)}
            style={styles.day}>
            <Text
              variant={day.isToday ? 'captionStrong' : 'caption'}
              color={day.isToday ? 'primary' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1.4}>
              {formatWeekdayLetter(day.date)}
            </Text>
            <View
              style={[
                styles.mark,
                {
                  backgroundColor: background,
                  borderColor: day.isToday ? colors.primary : background,
                },
              ]}>
              {icon && (
                <Icon name={icon} color={tones[tone].foreground} size={16} />
              )}
            </View>
          </Touchable>
        );
      })}
      <DaySheet
        day={days.find(day => day.date === selectedDate)}
        onClose={() => setSelectedDate(null)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', marginHorizontal: -8},
  day: {flex: 1, alignItems: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE},
  mark: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});
