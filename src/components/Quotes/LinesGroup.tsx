import { memo, type ReactElement } from 'react';
import type { CheckedForm } from '../../hooks/forms';
import { useGradualCount } from '../../hooks/gradually';
import { useLineEditing } from '../../hooks/quoteLines';
import { TOO_MANY_LINES } from '../../rules/quotes/form';
import { formatTerms } from '../../rules/quotes/lines';
import { cleanLine } from '../../rules/text';
import type { TypedQuote } from '../../types/quotes';
import ActionRow from '../ui/ActionRow';
import Button from '../ui/Button';
import Columns from '../ui/Columns';
import CurrencyField from '../ui/CurrencyField';
import Group from '../ui/Group';
import Notice from '../ui/Notice';
import LineFields from './LineFields';

const LINES_PER_BATCH = 3;

function LinesGroup({ form }: { form: CheckedForm<TypedQuote> }): ReactElement {
  const editing = useLineEditing(form);
  const { lines, currency, isFull, lastRemoved } = editing;
  const shown = useGradualCount(lines.length, LINES_PER_BATCH);

  const rows = lines
    .slice(0, shown)
    .map((line, index) => (
      <LineFields
        key={line.id}
        control={form.control}
        index={index}
        isLast={index === lines.length - 1}
        currency={currency}
        programId={line.programId}
        terms={line.programTerms && formatTerms(line.programTerms)}
        onMove={editing.move}
        onRemove={editing.remove}
      />
    ));
  if (lastRemoved && !isFull) {
    const hint = `Removed: ${cleanLine(lastRemoved.line.description).split(' ', 12).join(' ') || 'a line'}`;
    rows.splice(
      lastRemoved.index,
      0,
      <ActionRow
        key="removed"
        icon="undo"
        label="Put back"
        hint={hint}
        onPress={editing.putBack}
      />,
    );
  }

  return (
    <Group caption="Lines">
      {rows}
      {lines.length === 0 && (
        <Notice tone="caution" text="A quote needs at least one line." />
      )}
      {isFull ? (
        <Notice text={TOO_MANY_LINES} />
      ) : (
        <Columns minWidth={136}>
          <Button
            label="Add program"
            look="outline"
            icon="book-open-variant"
            onPress={editing.addProgram}
          />
          <Button
            label="Add line"
            look="outline"
            icon="plus"
            onPress={editing.addBlank}
          />
        </Columns>
      )}
      <CurrencyField
        value={currency}
        onChange={editing.changeCurrency}
        lockedBecause={
          lines.some(({ programId }) => programId !== null)
            ? 'Set by the programs on this quote.'
            : undefined
        }
      />
    </Group>
  );
}

export default memo(LinesGroup);
