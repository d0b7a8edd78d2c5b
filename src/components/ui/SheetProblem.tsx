import { useEffect, type ReactElement } from 'react';
import { useSheetRef } from 'react-native-actions-sheet';
import Sheet from './Sheet';
import Typography from './Typography';

/** Takes the place of one sheet that failed. Closing it answers with nothing. */
export default function SheetProblem(): ReactElement {
  const sheet = useSheetRef();
  // The library shows only the sheet that was there when it was asked.
  useEffect(() => sheet.current.show(), [sheet]);
  return (
    <Sheet title="Something went wrong">
      <Typography>
        Close this and try again. Everything that you saved is safe.
      </Typography>
    </Sheet>
  );
}
