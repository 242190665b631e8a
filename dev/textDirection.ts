import { I18nManager } from 'react-native';

const languageTag = new URLSearchParams(window.location.search).get('locale') ?? 'en';
const isRTL = languageTag.split('-')[0] === 'ar';

// react-native-web always reports left-to-right. Paper reads the flag when it is imported, so this module loads first.
Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
Object.assign(document.documentElement, { dir: isRTL ? 'rtl' : 'ltr', lang: languageTag });
