import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { deviceMarks } from '../../device/locale';
import { useAnnouncement } from '../../hooks/announcements';
import { formatMoney } from '../../rules/money';
import { liveTotals, readLine } from '../../rules/quotes/form';
import type { PricedLine } from '../../rules/quotes/totals';
import type { TypedQuote } from '../../types/quotes';
import Inline from '../ui/Inline';
import Typography from '../ui/Typography';

export default function LiveTotal({
  control,
}: {
  control: Control<TypedQuote>;
}): ReactElement {
  const [lines, discountPct, currency] = useWatch({
    control,
    name: ['lines', 'discountPct', 'currency'],
  });
  // A keystroke changes one line, so the others need not be parsed again.
  const [readings] = useState(() => new Map<string, PricedLine | null>());
  const priced = lines.map(line => {
    const key = `${currency}\n${line.quantity}\n${line.unitPrice}`;
    const reading = readings.get(key) ?? readLine(line, currency, deviceMarks);
    readings.set(key, reading);
    return reading;
  });

  const { totals, problem } = liveTotals(
    priced,
    discountPct,
    currency,
    deviceMarks,
  );
  const money = (cents: number): string =>
    formatMoney(cents, currency, deviceMarks);
  useAnnouncement(totals ? `Total ${money(totals.totalCents)}` : problem);

  return (
    <View role="status" aria-label="Total" style={styles.line}>
      <Inline spread>
        <Inline>
          <Typography variant="rowTitle">Total</Typography>
          {totals && totals.discountCents > 0 && (
            <Typography variant="meta">{`${money(totals.discountCents)} off`}</Typography>
          )}
        </Inline>
        {totals ? (
          <Typography variant="title">{money(totals.totalCents)}</Typography>
        ) : (
          <Typography tone="bad">{problem}</Typography>
        )}
      </Inline>
    </View>
  );
}

// The footer keeps its height when a problem takes the total's place.
const styles = StyleSheet.create({
  line: { minHeight: 26, justifyContent: 'center' },
});
