import type { ReactElement } from 'react';
import { View } from 'react-native';
import { deviceMarks } from '../../device/locale';
import { formatMoney } from '../../rules/money';
import { lineCents, totalsOf } from '../../rules/quotes/totals';
import type { Quote } from '../../types/quotes';
import Fact from '../ui/Fact';
import Group from '../ui/Group';

export default function QuotePricing({
  quote,
}: {
  quote: Quote;
}): ReactElement {
  const money = (cents: number): string =>
    formatMoney(cents, quote.currency, deviceMarks);
  const totals = totalsOf(quote.lines, quote.discountPct);
  return (
    <Group caption="Lines">
      {quote.lines.map(line => (
        <View key={line.id}>
          <Fact label={line.description} value={money(lineCents(line))} />
        </View>
      ))}
      <Fact label="Subtotal" value={money(totals.subtotalCents)} />
      <Fact label="Discount" value={money(totals.discountCents)} />
      <Fact label="Total" value={money(totals.totalCents)} />
    </Group>
  );
}
