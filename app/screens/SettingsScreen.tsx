import Screen from '@/components/common/Screen';
import ScrollContent from '@/components/common/ScrollContent';
import TabHeader from '@/components/common/TabHeader';
import PrivacySection from '@/components/settings/PrivacySection';
import ResetProgressRow from '@/components/settings/ResetProgressRow';
import { ListRow, ListSection } from '@/components/ui';
import { useLocalization, useServices } from '@/contexts';
import { useDecisionStore, useDeletionStore, useIsAccessLimited, usePreferencesStore } from '@/hooks/storeSelectors';
import { useAccessActions } from '@/hooks/useAccessActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getDeletedTotal } from '@/lib/deletion/deletionRecords';

export default function SettingsScreen() {
  const { formatMessage, formatSizeTotal } = useLocalization();
  const { appVersion } = useServices().system;
  const { navigation } = useAppNavigation();
  const { openSettings } = useAccessActions();
  const isAccessLimited = useIsAccessLimited();
  const hasDecisionsLoaded = useDecisionStore((state) => state.isLoaded);
  const isHapticsEnabled = usePreferencesStore((state) => state.preferences.isHapticsEnabled);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  const deletedSize = formatSizeTotal(getDeletedTotal(useDeletionStore((state) => state.records)));

  return (
    <Screen testID="settings" header={<TabHeader title={formatMessage('settings.title')} />}>
      <ScrollContent>
        <ListSection title={formatMessage('settings.librarySection')}>
          <ListRow
            icon="images-outline"
            tint="blueTint"
            title={formatMessage('settings.access')}
            detail={formatMessage(isAccessLimited ? 'settings.limitedAccess' : 'settings.fullAccess')}
            accessory="external"
            onPress={openSettings}
          />
          <ListRow
            icon="pie-chart-outline"
            tint="goldTint"
            title={formatMessage('storage.title')}
            detail={
              deletedSize
                ? formatMessage('settings.deletedSoFar', { size: deletedSize })
                : formatMessage('settings.storageDetail')
            }
            accessory="chevron"
            onPress={() => navigation.navigate('Storage')}
          />
        </ListSection>

        <ListSection title={formatMessage('settings.sortingSection')}>
          <ListRow
            icon="pulse-outline"
            tint="blueTint"
            title={formatMessage('settings.haptics')}
            accessory="switch"
            isChecked={isHapticsEnabled}
            onPress={() => updatePreferences({ isHapticsEnabled: !isHapticsEnabled })}
          />
          <ListRow
            icon="language-outline"
            tint="goldTint"
            title={formatMessage('settings.language')}
            detail={formatMessage('settings.languageDetail', { language: formatMessage('language.name') })}
            accessory="external"
            onPress={openSettings}
          />
          {hasDecisionsLoaded && <ResetProgressRow />}
        </ListSection>

        <PrivacySection />

        <ListSection>
          <ListRow
            icon="information-circle-outline"
            tint="blueTint"
            title={formatMessage('about.title')}
            detail={formatMessage('about.version', { version: appVersion })}
            accessory="chevron"
            onPress={() => navigation.navigate('About')}
          />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
