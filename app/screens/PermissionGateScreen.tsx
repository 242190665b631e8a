import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import Screen from '@/components/common/Screen';
import ScreenFooter from '@/components/common/ScreenFooter';
import StatusBarSpacer from '@/components/common/StatusBarSpacer';
import GateIllustration from '@/components/gate/GateIllustration';
import { Button, Card, ListRow, Text } from '@/components/ui';
import { layout, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useAccessStore } from '@/hooks/storeSelectors';
import { useAccessActions } from '@/hooks/useAccessActions';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useTheme } from '@/hooks/useTheme';

const BENEFITS = [
  { name: 'private', icon: 'lock-closed-outline', tint: 'blueTint' },
  { name: 'safe', icon: 'arrow-undo-outline', tint: 'peachTint' },
  { name: 'free', icon: 'infinite-outline', tint: 'goldTint' },
] as const;

export default function PermissionGateScreen() {
  const { colors } = useTheme();
  const { formatMessage } = useLocalization();
  const { isShort } = useLayoutClass();
  const { requestAccess, openSettings } = useAccessActions();
  const isRefused = useAccessStore((state) => state.access?.state !== 'notDetermined');
  const canAskAgain = useAccessStore((state) => state.access?.canAskAgain);

  const footer = (
    <ScreenFooter>
      {canAskAgain && <Button size="large" label={formatMessage('gate.allow')} onPress={requestAccess} />}
      {(isRefused || !canAskAgain) && (
        <Button
          size="large"
          variant={canAskAgain ? 'outline' : 'primary'}
          label={formatMessage('common.openSettings')}
          onPress={openSettings}
        />
      )}
      <Text variant="caption" color={colors.mutedText} isCentered>
        {formatMessage(isRefused ? 'gate.deniedFootnote' : 'gate.footnote')}
      </Text>
    </ScreenFooter>
  );

  return (
    <Screen testID="permission-gate" header={<StatusBarSpacer />} footer={footer}>
      <StatusBar style="auto" />
      <ScrollView bounces={false} contentContainerStyle={[styles.content, { gap: isShort ? spacing.sm : spacing.lg }]}>
        <GateIllustration />
        <View style={styles.group}>
          <Text role="heading" variant={isShort ? 'heading' : 'title'} isCentered>
            {formatMessage(isRefused ? 'gate.deniedTitle' : 'gate.title')}
          </Text>
          <Text variant={isShort ? 'body' : 'bodyLarge'} color={colors.mutedText} isCentered>
            {formatMessage(isRefused ? 'gate.deniedMessage' : 'gate.message')}
          </Text>
        </View>
        <View style={styles.group}>
          {BENEFITS.map(({ name, icon, tint }) => (
            <Card key={name}>
              <ListRow
                icon={icon}
                tint={tint}
                title={formatMessage(`gate.${name}Title`)}
                detail={formatMessage(`gate.${name}Detail`)}
              />
            </Card>
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.contentColumn, flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  group: { gap: spacing.sm },
});
