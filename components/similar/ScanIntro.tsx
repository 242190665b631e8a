import { ScrollView, StyleSheet, View } from 'react-native';
import samplePhoto from '@/assets/images/gate-center.jpg';
import ChoiceLabel from '@/components/common/ChoiceLabel';
import PhotoFan from '@/components/common/PhotoFan';
import Screen from '@/components/common/Screen';
import ScreenFooter from '@/components/common/ScreenFooter';
import StackHeader from '@/components/common/StackHeader';
import MediaImage from '@/components/media/MediaImage';
import { Button, Card, ListRow, Text } from '@/components/ui';
import { layout, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useScanStore } from '@/hooks/storeSelectors';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useTheme } from '@/hooks/useTheme';

const BENEFITS = [
  { name: 'groups', icon: 'copy-outline', tint: 'blueTint' },
  { name: 'blurry', icon: 'aperture-outline', tint: 'goldTint' },
  { name: 'safe', icon: 'shield-checkmark-outline', tint: 'greenTint' },
] as const;

/** One picture as a sharp take and two blurred ones. */
const ILLUSTRATION_BLUR_RADII = [0, 2, 4];

/** Similar shots before the user has started the scan. */
export default function ScanIntro() {
  const { colors } = useTheme();
  const { formatMessage } = useLocalization();
  const { isShort } = useLayoutClass();
  const startScan = useScanStore((state) => state.startScan);

  const footer = (
    <ScreenFooter>
      <Button size="large" label={formatMessage('scan.start')} onPress={startScan} />
    </ScreenFooter>
  );

  return (
    <Screen testID="similar-shots" header={<StackHeader title={formatMessage('similar.title')} />} footer={footer}>
      <ScrollView bounces={false} contentContainerStyle={[styles.content, { gap: isShort ? spacing.sm : spacing.lg }]}>
        <PhotoFan
          images={ILLUSTRATION_BLUR_RADII.map((blurRadius) => (
            <MediaImage key={blurRadius} source={samplePhoto} blurRadius={blurRadius} />
          ))}
        >
          <ChoiceLabel choice="keep" label={formatMessage('similar.reasons.sharpest')} />
        </PhotoFan>
        <View style={styles.text}>
          <Text role="heading" variant="heading" isCentered>
            {formatMessage('scan.introTitle')}
          </Text>
          <Text color={colors.mutedText} isCentered>
            {formatMessage('scan.introMessage')}
          </Text>
        </View>
        <Card>
          {BENEFITS.map(({ name, icon, tint }) => (
            <ListRow
              key={name}
              icon={icon}
              tint={tint}
              title={formatMessage(`scan.${name}Title`)}
              detail={formatMessage(`scan.${name}Detail`)}
            />
          ))}
        </Card>
        <Text variant="caption" color={colors.mutedText} isCentered>
          {formatMessage('scan.footnote')}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.contentColumn, flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  text: { gap: spacing.xs },
});
