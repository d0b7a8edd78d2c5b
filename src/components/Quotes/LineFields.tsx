import { memo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { unitPriceRule } from '../../rules/quotes/form';
import { QUANTITY_RULE } from '../../rules/quotes/totals';
import { theme } from '../../theme';
import type { TypedLine, TypedQuote } from '../../types/quotes';
import Columns from '../ui/Columns';
import Divider from '../ui/Divider';
import FormNumber from '../ui/FormNumber';
import FormText from '../ui/FormText';
import IconButton from '../ui/IconButton';
import { SKIPPED_OUT_OF_SIGHT } from '../ui/pageStyles';
import Typography from '../ui/Typography';
import PriceRangeHint from './PriceRangeHint';

type Props = {
  control: Control<TypedQuote>;
  index: number;
  isLast: boolean;
  currency: string;
  programId: TypedLine['programId'];
  terms: string | null;
  onMove: (from: number, to: number) => void;
  onRemove: (index: number) => void;
};

function LineFields({
  control,
  index,
  isLast,
  currency,
  programId,
  terms,
  onMove,
  onRemove,
}: Props): ReactElement {
  const position = index + 1;
  const isAlone = index === 0 && isLast;
  return (
    <View role="group" aria-label={`Line ${position}`} style={styles.line}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Typography variant="rowTitle">{`Line ${position}`}</Typography>
          {terms !== null && <Typography variant="meta">{terms}</Typography>}
        </View>
        {!isAlone && (
          <>
            <IconButton
              icon="arrow-up"
              name={`Move line ${position} up`}
              isDisabled={index === 0}
              onPress={() => onMove(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              name={`Move line ${position} down`}
              isDisabled={isLast}
              onPress={() => onMove(index, index + 1)}
            />
          </>
        )}
        <IconButton
          icon="close"
          name={`Remove line ${position}`}
          onPress={() => onRemove(index)}
        />
      </View>
      <FormText
        control={control}
        name={`lines.${index}.description`}
        label="Description"
        kind="paragraphs"
        isShort
      />
      <Columns minWidth={72} shares={[1, 2]}>
        <FormNumber
          control={control}
          name={`lines.${index}.quantity`}
          rule={QUANTITY_RULE}
        />
        <FormNumber
          control={control}
          name={`lines.${index}.unitPrice`}
          rule={unitPriceRule(currency)}
        />
      </Columns>
      {programId !== null && (
        <PriceRangeHint
          control={control}
          index={index}
          programId={programId}
          currency={currency}
        />
      )}
      <Divider />
    </View>
  );
}

export default memo(LineFields);

const styles = StyleSheet.create({
  line: { gap: theme.space.md, ...SKIPPED_OUT_OF_SIGHT },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -theme.space.sm,
    marginRight: -theme.space.md,
  },
  title: { flex: 1 },
});
