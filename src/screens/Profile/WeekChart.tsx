import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {Icon, Text} from '../../components';
import type {WeekCount} from '../../services/api';
import {useColors, type ColorName} from '../../theme';
import {formatCount} from '../../utils/text';
import {formatDate, formatWeek} from '../../utils/time';

export const CHART_WEEK_COUNT = 12;
const PLOT_HEIGHT = 96;

const describeWeek = ({week, count, goal, away}: WeekCount) =>
  [
    `${formatWeek(week)}: ${count} of ${formatCount(goal, 'workout')}`,
    count >= goal && 'goal met',
    away && 'away',
  ]
    .filter(Boolean)
    .join(', ');

const GoalLine = () => (
  <Svg aria-hidden width="100%" height={2}>
    <Line
      x1={0}
      x2="100%"
      y1={1}
      y2={1}
      stroke={useColors().onSurfaceVariant}
      strokeDasharray="3 3"
    />
  </Svg>
);

const Bar = ({height, color}: {height: number; color: ColorName}) => (
  <View style={[styles.bar, {height, backgroundColor: useColors()[color]}]} />
);

interface WeekColumnProps {
  weekCount: WeekCount;
  heightPerWorkout: number;
}

const WeekColumn = ({weekCount, heightPerWorkout}: WeekColumnProps) => {
  const {count, goal, away} = weekCount;
  return (
    <View
      accessible
      role="img"
      aria-label={describeWeek(weekCount)}
      style={styles.column}>
      <View style={styles.plot}>
        <View style={[styles.goal, {bottom: goal * heightPerWorkout - 1}]}>
          <GoalLine />
        </View>
        <Bar height={goal * heightPerWorkout} color="surfaceVariant" />
        <Bar
          height={count * heightPerWorkout}
          color={count >= goal ? 'goalMet' : 'primary'}
        />
      </View>
      <View style={styles.value}>
        {away && count < goal ? (
          <Icon name="beach" color="onSurfaceVariant" size={16} />
        ) : (
          <Text
            variant="small"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.3}>
            {count}
          </Text>
        )}
      </View>
    </View>
  );
};

const Legend = ({hasAwayWeek}: {hasAwayWeek: boolean}) => (
  <View aria-hidden style={styles.legend}>
    <View style={styles.sample}>
      <GoalLine />
    </View>
    <Text variant="caption" color="onSurfaceVariant">
      Goal
    </Text>
    {hasAwayWeek && (
      <>
        <Icon name="beach" color="onSurfaceVariant" size={16} />
        <Text variant="caption" color="onSurfaceVariant">
          Away
        </Text>
      </>
    )}
  </View>
);

/** One bar per week, with that week's goal as a dashed line. `weeks` ends with the current one. */
export const WeekChart = ({weeks}: {weeks: WeekCount[]}) => {
  const heightPerWorkout =
    PLOT_HEIGHT / Math.max(...weeks.flatMap(({count, goal}) => [count, goal]));
  const [firstWeek] = weeks;
  if (!firstWeek) {
    return null;
  }
  const firstDate = formatDate(firstWeek.week.firstDate);

  return (
    <View style={styles.chart}>
      <View style={styles.columns}>
        {/* The API omits the weeks before the member joined. */}
        {Array.from({length: CHART_WEEK_COUNT - weeks.length}, (_, index) => (
          <View
            key={index}
            style={[styles.column, styles.plot, styles.beforeJoin]}>
            <Bar
              height={firstWeek.goal * heightPerWorkout}
              color="surfaceVariant"
            />
          </View>
        ))}
        {weeks.map(weekCount => (
          <WeekColumn
            key={weekCount.week.key}
            weekCount={weekCount}
            heightPerWorkout={heightPerWorkout}
          />
        ))}
      </View>
      <View style={styles.axis}>
        <Text variant="caption" color="onSurfaceVariant">
          {weeks.length < CHART_WEEK_COUNT ? `From ${firstDate}` : firstDate}
        </Text>
        <Legend hasAwayWeek={weeks.some(({away}) => away)} />
        <Text variant="caption" color="onSurfaceVariant">
          This week
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {gap: 6, paddingTop: 4},
  columns: {flexDirection: 'row', marginHorizontal: -3},
  column: {flex: 1},
  plot: {height: PLOT_HEIGHT},
  beforeJoin: {opacity: 0.45},
  goal: {position: 'absolute', left: 0, right: 0},
  bar: {position: 'absolute', bottom: 0, left: 3, right: 3, borderRadius: 7},
  value: {minHeight: 24, alignItems: 'center', justifyContent: 'center'},
  axis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  legend: {flexDirection: 'row', alignItems: 'center', gap: 5},
  sample: {width: 15},
});
