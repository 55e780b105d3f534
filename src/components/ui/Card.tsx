import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { color, corner, space } from '@/theme';
import { Eyebrow } from './Text';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

interface RowCardProps {
  title?: string;
  children: ReactNode;
  testID?: string;
}

/** A card of rows with a line between each two. */
export function RowCard({ title, children, testID }: RowCardProps) {
  return (
    <View style={styles.titled} testID={testID}>
      {title !== undefined && <Eyebrow heading={2}>{title}</Eyebrow>}
      <View style={[styles.card, styles.clipped]}>
        <View style={styles.rows}>
          {Children.map(children, (row) => row && <View style={styles.divided}>{row}</View>)}
        </View>
      </View>
    </View>
  );
}

/** Room in a RowCard for something that is not a row. */
export function RowInset(props: ViewProps) {
  return <View {...props} style={styles.inset} />;
}

interface SliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's share of a card, for lists that mount only the rows in view. */
export function CardSlice({ first, last, children }: SliceProps) {
  return (
    <View style={[styles.slice, styles.clipped, first && styles.first, last && styles.last]}>
      <View style={!first && styles.divided}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: color.card,
    borderColor: color.border,
    borderWidth: 1,
    borderRadius: corner.lg,
  },
  padded: { padding: space.lg, gap: space.md },
  inset: { padding: space.sm, gap: space.sm },
  clipped: { overflow: 'hidden' },
  titled: { gap: space.sm },
  // Tucks the first row's line under the card's border.
  rows: { marginTop: -1 },
  divided: { borderTopWidth: 1, borderTopColor: color.fill },
  slice: {
    backgroundColor: color.card,
    borderColor: color.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: corner.lg, borderTopRightRadius: corner.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner.lg,
    borderBottomRightRadius: corner.lg,
  },
});
