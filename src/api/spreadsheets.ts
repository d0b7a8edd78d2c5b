import { FORECAST_SHEET, QUOTE_SHEET } from '../rules/spreadsheets/columns';
import { csvHeading, csvRows, type Columns } from '../rules/spreadsheets/csv';
import type {
  ExportedList,
  OnProgress,
  OutgoingFile,
  Records,
} from '../types/backups';
import type { NumberMarks } from '../types/locale';
import type { Day } from '../types/time';
import { inTurn } from './database/connection';
import { readList } from './recordLists';
import { countRecords } from './workspace';

const SHEETS: { [List in ExportedList]: Columns<Records[List]> } = {
  quotes: QUOTE_SHEET,
  forecasts: FORECAST_SHEET,
};

/** A row for each record, oldest first. */
export function spreadsheetFile<List extends ExportedList>(
  list: List,
  today: Day,
  marks: NumberMarks,
  onProgress: OnProgress,
): OutgoingFile {
  const columns: Columns<Records[List]> = SHEETS[list];
  return {
    name: `${list}-${today}.csv`,
    mimeType: 'text/csv',
    write: append =>
      inTurn(async () => {
        const total = (await countRecords())[list];
        let done = 0;
        await append(csvHeading(columns, marks));
        await readList(list, async records => {
          await append(csvRows(columns, records, marks));
          onProgress((done += records.length) / total);
        });
      }),
  };
}
