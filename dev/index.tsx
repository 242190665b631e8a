import './textDirection';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import App from '@/app/App';
import { applyFontScale } from './applyFontScale';
import { completeAccessibilityInfo } from './completeAccessibilityInfo';
import { parseOptions } from './options';
import { createDevServices } from './services/createDevServices';
import { suppressBrowserGestures } from './suppressBrowserGestures';
import './page.css';

/** Without this, a reload would erase the saved state again. */
function removeResetParameter(): void {
  const url = new URL(window.location.href);
  url.searchParams.delete('reset');
  window.history.replaceState(null, '', url);
}

async function startApp(): Promise<void> {
  const options = parseOptions(window.location.search);
  const services = await createDevServices(options);
  if (options.fontScale) applyFontScale(options.fontScale);
  removeResetParameter();
  Object.assign(window, { fakeServices: services });
  suppressBrowserGestures();
  completeAccessibilityInfo();

  // react-native-web mirrors styles only below a `View` with a `dir` prop.
  const directionProps = { dir: document.dir };
  registerRootComponent(() => (
    <View style={{ flex: 1 }} {...directionProps}>
      <App services={services} />
    </View>
  ));
}

startApp().catch((error: unknown) => {
  document.body.textContent = String(error);
  console.error(error);
});
