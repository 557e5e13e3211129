import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  HeaderBar,
  HeaderButton,
  HeaderTitle,
  Hero,
  ListCard,
  ListRow,
  Logo,
  Page,
  Screen,
  Text,
} from '../../components';
import {useAppDispatch} from '../../core/hooks';
import {useServices} from '../../core/ServicesContext';
import type {RootScreenProps} from '../../navigation/routes';
import {introDismissed} from '../../services/session/preferencesSlice';
import {HIGHLIGHTS} from './highlights';

export const WhatsNewContainer = ({
  navigation,
}: RootScreenProps<'WhatsNew'>) => {
  const dispatch = useAppDispatch();
  const {appVersion} = useServices();
  const close = () => navigation.goBack();

  // Covers both buttons, the swipe and Android's back button.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(introDismissed(appVersion)),
      ),
    [navigation, dispatch, appVersion],
  );

  return (
    <Screen
      header={
        <HeaderBar>
          <HeaderButton icon="close" label="Close" onPress={close} />
          <HeaderTitle>What’s new</HeaderTitle>
        </HeaderBar>
      }>
      <Page footer={<Button label="Got it" onPress={close} />}>
        <Hero>
          <View style={styles.titles}>
            <Logo size={72} />
            <Text variant="headline" color="onDark" isCentered>
              Sweatproof {appVersion}
            </Text>
          </View>
        </Hero>
        {HIGHLIGHTS.map(highlight => (
          <ListCard key={highlight.title}>
            <ListRow {...highlight} />
          </ListCard>
        ))}
      </Page>
    </Screen>
  );
};

const styles = StyleSheet.create({
  titles: {alignItems: 'center', gap: 8, paddingVertical: 8},
});
