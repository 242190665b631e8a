import { StyleSheet, View } from 'react-native';
import Screen from '@/components/common/Screen';
import ScrollContent from '@/components/common/ScrollContent';
import StackHeader from '@/components/common/StackHeader';
import { ListRow, ListSection, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useTheme } from '@/hooks/useTheme';

const STEPS = [
  { name: 'step1', icon: 'flower-outline' },
  { name: 'step2', icon: 'lock-open-outline' },
  { name: 'step3', icon: 'trash-outline' },
] as const;

/** The steps to empty Recently Deleted, which only the Photos app can do on iOS. */
export default function RecentlyDeletedScreen() {
  const { colors } = useTheme();
  const { formatMessage, formatNumber } = useLocalization();

  return (
    <Screen testID="recently-deleted" header={<StackHeader title={formatMessage('recentlyDeleted.title')} />}>
      <ScrollContent>
        <View style={styles.introduction}>
          <Text role="heading" variant="heading">
            {formatMessage('recentlyDeleted.heading')}
          </Text>
          <Text color={colors.mutedText}>{formatMessage('recentlyDeleted.message')}</Text>
        </View>
        <ListSection>
          {STEPS.map(({ name, icon }, index) => (
            <ListRow
              key={name}
              icon={icon}
              tint="blueTint"
              title={`${formatNumber(index + 1)}. ${formatMessage(`recentlyDeleted.${name}`)}`}
            />
          ))}
        </ListSection>
        <ListSection>
          <ListRow
            isDestructive
            icon="warning-outline"
            tint="peachTint"
            title={formatMessage('recentlyDeleted.warningTitle')}
            detail={formatMessage('recentlyDeleted.warningDetail')}
          />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
