import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { getApiBaseUrl } from './src/config/apiBaseUrl';
import { nativePlatform } from './src/platform/native';

const apiBaseUrl = getApiBaseUrl();

function NativeApp() {
  return <App platform={nativePlatform} apiBaseUrl={apiBaseUrl} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
