import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';

export const Greeting = ({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}) => (
  <View style={styles.greeting}>
    <Text role="heading" variant="headline" color="onDark">
      {title}
    </Text>
    {subtitle ? <Text color="onDark">{subtitle}</Text> : null}
  </View>
);

const styles = StyleSheet.create({
  greeting: {marginHorizontal: 8, marginVertical: 4},
});
