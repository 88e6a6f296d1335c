import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { nativeServices, startCrashReporter } from './src/services/native';

// scripts/buildSettings.js inlines both `process.env` values at build time.
if (process.env.MANDALI_BUGSNAG_API_KEY) {
  startCrashReporter();
}

function Root() {
  return <App services={nativeServices} apiUrl={process.env.MANDALI_API_URL} />;
}

AppRegistry.registerComponent(appName, () => Root);
