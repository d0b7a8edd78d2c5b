import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BlockOf, PricedRow } from '../../rules/documents/model';
import { countOf } from '../../rules/text';
import { theme } from '../../theme';
import Button from '../ui/Button';
import Inline from '../ui/Inline';
import Typography from '../ui/Typography';

/** Few enough to open at once, and to leave the total within reach. */
const FIRST_ROWS = 8;
const MORE_ROWS = 24;

function Row({ row }: { row: PricedRow }): ReactElement {
  const details = [row.detail, ...row.bullets.map(bullet => `• ${bullet}`)]
    .filter(Boolean)
    .join('\n');
  return (
    <View accessible style={styles.row}>
      {row.title !== '' && (
        <Typography variant="strong">{row.title}</Typography>
      )}
      {row.text !== '' && <Typography>{row.text}</Typography>}
      {details !== '' && <Typography variant="secondary">{details}</Typography>}
      <Inline spread>
        <Typography variant="secondary">{`${row.quantity} × ${row.unitPrice}`}</Typography>
        <Typography>{row.amount}</Typography>
      </Inline>
    </View>
  );
}

export default function PreviewPrices({
  rows,
  sums,
  total,
}: BlockOf<'prices'>): ReactElement {
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <View style={styles.table}>
      {rows.slice(0, shown).map((row, index) => (
        <Row key={index} row={row} />
      ))}
      {rows.length > shown && (
        <Button
          label={`Show more (${countOf(rows.length - shown, 'line')} left)`}
          look="link"
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
      {sums.map(({ label, value }) => (
        <Inline key={label} spread>
          <Typography>{label}</Typography>
          <Typography>{value}</Typography>
        </Inline>
      ))}
      <View accessible style={styles.total}>
        <Inline spread>
          <Typography variant="subtitle">{total.label}</Typography>
          <Typography variant="subtitle">{total.value}</Typography>
        </Inline>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: theme.space.sm },
  row: {
    gap: 2,
    paddingBottom: theme.space.sm,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.divider,
  },
  total: {
    marginHorizontal: -theme.space.sm,
    padding: theme.space.sm,
    backgroundColor: theme.colors.track,
  },
});
