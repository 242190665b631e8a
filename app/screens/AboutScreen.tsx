import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import appIcon from '@/assets/icon.png';
import Screen from '@/components/common/Screen';
import ScrollContent from '@/components/common/ScrollContent';
import StackHeader from '@/components/common/StackHeader';
import PrivacySection from '@/components/settings/PrivacySection';
import { ListRow, ListSection, Text } from '@/components/ui';
import { APP_NAME, CREDITS } from '@/constants/app';
import { radius, spacing } from '@/constants/theme';
import { useLocalization, useServices } from '@/contexts';
import { useTheme } from '@/hooks/useTheme';

const CREDIT_ROWS = [
  { name: 'photographs', icon: 'camera-outline' },
  { name: 'typefaces', icon: 'text-outline' },
  { name: 'icons', icon: 'shapes-outline' },
] as const;

export default function AboutScreen() {
  const { colors } = useTheme();
  const { formatMessage } = useLocalization();
  const { appVersion } = useServices().system;

  return (
    <Screen testID="about" header={<StackHeader title={formatMessage('about.title')} />}>
      <ScrollContent>
        <View style={styles.identity}>
          <Image source={appIcon} accessible={false} style={styles.icon} />
          <Text variant="title">{APP_NAME}</Text>
          <Text color={colors.mutedText}>{formatMessage('about.version', { version: appVersion })}</Text>
        </View>
        <PrivacySection />
        <ListSection title={formatMessage('about.creditsSection')}>
          {CREDIT_ROWS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              tint="goldTint"
              title={formatMessage(`about.${name}`)}
              detail={CREDITS[name].join('\n')}
            />
          ))}
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  icon: { width: 84, height: 84, marginBottom: spacing.sm, borderRadius: radius.dialog },
});
