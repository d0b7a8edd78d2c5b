import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { deviceMarks } from '../../device/locale';
import { useProgram } from '../../hooks/programs';
import { formatPriceRange, toMinorUnits } from '../../rules/money';
import { unitPriceRule } from '../../rules/quotes/form';
import { outsideRange } from '../../rules/quotes/lines';
import { DISCOUNT_RULE } from '../../rules/quotes/totals';
import { readNumber } from '../../rules/typedNumbers';
import type { TypedQuote } from '../../types/quotes';
import IconText from '../ui/IconText';

type Props = {
  control: Control<TypedQuote>;
  index: number;
  programId: string;
  currency: string;
};

export default function PriceRangeHint({
  control,
  index,
  programId,
  currency,
}: Props): ReactElement | null {
  const program = useProgram(programId);
  const [typedPrice = '', typedDiscount] = useWatch({
    control,
    name: [`lines.${index}.unitPrice`, 'discountPct'],
  });
  if (program?.currency !== currency) {
    return null;
  }

  const price = readNumber(
    typedPrice,
    unitPriceRule(program.currency),
    deviceMarks,
  ).value;
  const discountPct =
    readNumber(typedDiscount, DISCOUNT_RULE, deviceMarks).value ?? 0;
  const side =
    price !== undefined &&
    outsideRange(program, toMinorUnits(price, program.currency), discountPct);
  const range = formatPriceRange(program, deviceMarks);
  return side ? (
    <IconText
      icon="information-outline"
      tone="caution"
      text={`${discountPct > 0 ? 'After discount, this' : 'This'} is ${side} the usual ${range}`}
    />
  ) : (
    <IconText icon="tag-outline" text={`Usually ${range}`} />
  );
}
