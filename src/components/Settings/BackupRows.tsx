import { Fragment, type ReactElement } from 'react';
import {
  BACKING_UP,
  choosingBackup,
  exporting,
  useLastBackupDay,
} from '../../hooks/backups';
import {
  isSettingsShown,
  useSettingsJobs,
  type FileJob,
} from '../../hooks/fileJobs';
import { openSheet } from '../../hooks/openSheet';
import { formatDay } from '../../rules/days';
import ActionRow, { type ActionRowProps } from '../ui/ActionRow';
import Section from '../ui/Section';
import JobStatus from './JobStatus';

type Row = Pick<ActionRowProps, 'icon' | 'label' | 'hint'> & { job: FileJob };

export default function BackupRows(): ReactElement {
  const lastDay = useLastBackupDay();
  const [state, run] = useSettingsJobs();
  const lastBackup =
    lastDay === undefined
      ? ''
      : `Last backup: ${lastDay ? formatDay(lastDay) : 'never'}`;

  const rows: Row[] = [
    {
      icon: 'tray-arrow-down',
      label: 'Back up',
      hint: `Everything, in one unencrypted file.\n${lastBackup}`,
      job: BACKING_UP,
    },
    {
      icon: 'backup-restore',
      label: 'Restore',
      hint: 'Replace your data with a backup.',
      // Someone who left Settings during a long check has changed their mind.
      job: choosingBackup(
        async backup => isSettingsShown() && openSheet('restore', backup),
      ),
    },
    {
      icon: 'file-table-outline',
      label: 'Export quotes',
      hint: 'A CSV file for spreadsheets.',
      job: exporting('quotes'),
    },
    {
      icon: 'file-chart-outline',
      label: 'Export forecasts',
      hint: 'A CSV file for spreadsheets.',
      job: exporting('forecasts'),
    },
  ];

  return (
    <Section caption="Back up and export">
      {rows.map(({ job, ...row }) => (
        <Fragment key={row.label}>
          <ActionRow
            {...row}
            isDisabled={state.isBusy}
            onPress={() => run(job)}
          />
          <JobStatus {...(state.job?.activity === job.activity && state)} />
        </Fragment>
      ))}
    </Section>
  );
}
