import { StyleSheet, View } from 'react-native';
import ActionBar from '@/components/common/ActionBar';
import { CHOICE_ICONS } from '@/components/common/ChoiceMark';
import DirectionalView from '@/components/common/DirectionalView';
import { Button, ButtonRow, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import type { GridSelection } from '@/hooks/grid/useGridSelection';
import { useDecisionStore } from '@/hooks/storeSelectors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/utils/text';

export default function GridActions({ selection }: { selection: GridSelection }) {
  const { colors } = useTheme();
  const { formatMessage, formatNumber } = useLocalization();
  const { openReview } = useAppNavigation();
  const asideCount = useDecisionStore((state) => state.asideCount);
  const hasSelection = selection.selectedItems.length > 0;

  return (
    <ActionBar>
      <View style={styles.links}>
        <Button
          variant="text"
          size="small"
          label={formatMessage(hasSelection ? 'common.deselectAll' : 'common.selectAll')}
          isDisabled={!hasSelection && !selection.canSelectAll}
          onPress={hasSelection ? selection.clearSelection : selection.selectAll}
        />
        {asideCount > 0 && (
          <Button
            variant="text"
            size="small"
            icon="file-tray-full-outline"
            label={joinDetails(formatMessage('review.title'), formatNumber(asideCount))}
            onPress={openReview}
          />
        )}
      </View>
      <DirectionalView direction="ltr">
        <ButtonRow>
          {(['aside', 'keep'] as const).map((choice) => (
            <Button
              key={choice}
              variant={choice}
              icon={CHOICE_ICONS[choice]}
              label={formatMessage(choice === 'keep' ? 'choices.keep' : 'grid.setAside')}
              isDisabled={!hasSelection}
              onPress={() => selection.decideSelection(choice)}
            />
          ))}
        </ButtonRow>
      </DirectionalView>
      <Text variant="caption" color={colors.mutedText} isCentered>
        {formatMessage(hasSelection ? 'grid.selectAllNote' : 'grid.hint')}
      </Text>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', margin: -spacing.sm },
});
