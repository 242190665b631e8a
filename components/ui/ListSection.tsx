import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import Card from './Card';
import Section, { type SectionProps } from './Section';

/** A section whose rows share one card, with a divider between them. */
export default function ListSection({ title, children }: SectionProps) {
  const { colors } = useTheme();
  return (
    <Section title={title}>
      <Card>
        <View style={styles.rows}>
          {Children.toArray(children).map((row, index) => (
            <Fragment key={index}>
              {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
              {row}
            </Fragment>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { borderRadius: radius.card, overflow: 'hidden' },
  divider: { height: StyleSheet.hairlineWidth, marginStart: 66 },
});
