import {StyleSheet} from 'react-native';
import {Text} from './Text';

export const SectionTitle = ({children}: {children: string}) => (
  <Text role="heading" variant="captionStrong" style={styles.title}>
    {children}
  </Text>
);

const styles = StyleSheet.create({title: {marginTop: 4, marginHorizontal: 8}});
