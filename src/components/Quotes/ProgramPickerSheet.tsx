import { useState, type ReactElement } from 'react';
import { useSheetRef } from 'react-native-actions-sheet';
import { deviceMarks } from '../../device/locale';
import { useProgramList } from '../../hooks/programs';
import { formatPriceRange } from '../../rules/money';
import ActionRow from '../ui/ActionRow';
import Button from '../ui/Button';
import SearchField from '../ui/SearchField';
import Sheet from '../ui/Sheet';
import Typography from '../ui/Typography';

/** `onlyIn` is the quote's currency, once a line has a price. */
type Props = { payload: { onlyIn: string | undefined } };

export default function ProgramPickerSheet({
  payload: { onlyIn },
}: Props): ReactElement {
  const sheet = useSheetRef<'pick-program'>();
  const [search, setSearch] = useState('');
  const { items, hasMore, loadMore } = useProgramList({
    search,
    category: 'all',
  });
  return (
    <Sheet
      title="Add program"
      tools={
        <SearchField
          name="Search programs"
          value={search}
          onChange={setSearch}
        />
      }
    >
      {items?.map(program => {
        const fits = onlyIn === undefined || program.currency === onlyIn;
        return (
          <ActionRow
            key={program.id}
            label={program.title}
            hint={
              fits
                ? formatPriceRange(program, deviceMarks)
                : `Priced in ${program.currency}; this quote is in ${onlyIn}.`
            }
            isDisabled={!fits}
            onPress={() => sheet.current.hide(program)}
          />
        );
      })}
      {items?.length === 0 && (
        <Typography variant="secondary">
          {search
            ? 'No program matches.'
            : 'No programs yet. Add one in the Programs tab.'}
        </Typography>
      )}
      {hasMore && <Button label="Show more" look="link" onPress={loadMore} />}
    </Sheet>
  );
}
