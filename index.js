// Installs crypto.getRandomValues, so it must precede every import of uuid.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/platform/native';
import {registerBackgroundPoll} from './src/platform/native/pushPoll';
import {pollNotifications} from './src/services/notifications/poll';

const services = createNativeServices();

// Android runs this module without mounting a component for a background poll.
registerBackgroundPoll(() => pollNotifications(services));

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
