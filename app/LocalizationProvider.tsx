import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DirectionalView from '@/components/common/DirectionalView';
import { LocalizationContext, useServices } from '@/contexts';
import { useDeviceStore } from '@/hooks/storeSelectors';
import { createLocalization } from '@/locales/createLocalization';
import { resolveLanguageTag } from '@/locales/resolveLanguageTag';

/** Applies the language that best matches the system's preference list, and its layout direction. */
export default function LocalizationProvider({ children }: { children: ReactNode }) {
  const { platform } = useServices().system;
  const languageTag = useDeviceStore((state) => resolveLanguageTag(state.localeSettings.languageTags));
  const uses24HourClock = useDeviceStore((state) => state.localeSettings.uses24HourClock);
  const localization = useMemo(
    () => createLocalization(languageTag, uses24HourClock, platform),
    [languageTag, uses24HourClock, platform],
  );

  return (
    <LocalizationContext value={localization}>
      <DirectionalView direction={localization.direction} style={styles.root}>
        {children}
      </DirectionalView>
    </LocalizationContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
