import 'react-native-get-random-values';
import { AppRegistry, TurboModuleRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { nativeServices } from '../src/services/native';
import { createFakeBilling } from './services/fakeBilling';

const API_PORT = 8000;

// The API runs on the same computer as Metro: 10.0.2.2 from an Android emulator, localhost from a simulator
// or through `adb reverse`, and the computer's network address from an iPhone.
const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const host = /^http:\/\/([^/:]+)/.exec(scriptURL)?.[1] ?? 'localhost';

const services = { ...nativeServices, billing: createFakeBilling() };

function Root() {
  return <App services={services} apiUrl={`http://${host}:${API_PORT}`} />;
}

AppRegistry.registerComponent(appName, () => Root);
