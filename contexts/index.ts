import type { Localization } from '@/locales/createLocalization';
import type { Stores } from '@/stores/createStores';
import type { Services } from '@/types/services.types';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');
export const [LocalizationContext, useLocalization] = createRequiredContext<Localization>('LocalizationContext');
