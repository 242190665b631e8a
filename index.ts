import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import App from '@/app/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { runInBackground } from '@/utils/logger';

runInBackground('Holding the splash screen failed', SplashScreen.preventAutoHideAsync());

const services = createDeviceServices();
registerRootComponent(() => createElement(App, { services }));
