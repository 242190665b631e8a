import { registerRootComponent } from 'expo';
import { I18nManager, View } from 'react-native';
import App from '@/app/App';
import { applyFontScale } from './applyFontScale';
import { parseOptions } from './options';
import { createDevServices } from './services/createDevServices';
import './page.css';

/** react-native-web always reports left-to-right, and mirrors styles only below a `View` with a `dir` prop. */
function applyTextDirection(languageTag: string): { dir: 'ltr' | 'rtl' } {
  const isRTL = new Intl.Locale(languageTag).language === 'ar';
  const dir = isRTL ? 'rtl' : 'ltr';
  Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
  Object.assign(document.documentElement, { dir, lang: languageTag });
  return { dir };
}

/** Without this, a reload would erase the saved state again. */
function removeResetParameter(): void {
  const url = new URL(window.location.href);
  url.searchParams.delete('reset');
  window.history.replaceState(null, '', url);
}

async function startApp(): Promise<void> {
  const options = parseOptions(window.location.search);
  const services = await createDevServices(options);
  const directionProps = applyTextDirection(options.locale);
  if (options.fontScale) applyFontScale(options.fontScale);
  removeResetParameter();
  Object.assign(window, { fakeServices: services });
  // The browser's own image drag would cancel a swipe made with a mouse.
  document.addEventListener('dragstart', (event) => event.preventDefault());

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
