import { useState, type ReactElement } from 'react';
import { useSheetRef } from 'react-native-actions-sheet';
import { findCurrencies } from '../../rules/currencies';
import ActionRow from './ActionRow';
import SearchField from './SearchField';
import Sheet from './Sheet';
import Typography from './Typography';

const SHOWN = 12;

export default function CurrencySheet({
  payload: { current },
}: {
  payload: { current: string };
}): ReactElement {
  const sheet = useSheetRef<'pick-currency'>();
  const [search, setSearch] = useState('');
  const found = findCurrencies(search, current);
  return (
    <Sheet
      title="Currency"
      tools={
        <SearchField
          name="Search currencies"
          value={search}
          onChange={setSearch}
        />
      }
    >
      {found.slice(0, SHOWN).map(({ code, name }) => (
        <ActionRow
          key={code}
          label={`${code} · ${name}`}
          isCurrent={code === current}
          onPress={() => sheet.current.hide(code)}
        />
      ))}
      {found.length === 0 && (
        <Typography variant="secondary">
          No currency matches. Try its three-letter code.
        </Typography>
      )}
      {found.length > SHOWN && (
        <Typography variant="secondary">
          Search by code or name for the others.
        </Typography>
      )}
    </Sheet>
  );
}
