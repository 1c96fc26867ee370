import { AppRegistry, useWindowDimensions } from 'react-native';
import { name } from './app.json';
import { App } from './app/App';
import { createIphone } from './src/device/ios/iphone';

// Made before React starts, so that the tap or the file that launched the app is heard.
const device = createIphone();

function Root() {
  const { fontScale } = useWindowDimensions();
  return <App device={device} textScale={fontScale} />;
}

AppRegistry.registerComponent(name, () => Root);
