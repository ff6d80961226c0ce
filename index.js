import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { subscribeToReminderEvents } from './src/features/reminders';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();
services.crashReporter.start();
// At module scope, because a notification action can start the bundle without mounting App.
subscribeToReminderEvents(services);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
