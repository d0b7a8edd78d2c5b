import type { ReactElement } from 'react';
import { useSheetRef } from 'react-native-actions-sheet';
import { BACKING_UP, restoring } from '../../hooks/backups';
import { useSheetJobs } from '../../hooks/fileJobs';
import { dayOf, formatDay } from '../../rules/days';
import type { CheckedBackup } from '../../types/backups';
import Button from '../ui/Button';
import Columns from '../ui/Columns';
import IconDisc from '../ui/IconDisc';
import Sheet from '../ui/Sheet';
import Typography from '../ui/Typography';
import BackupCounts from './BackupCounts';
import JobStatus from './JobStatus';

export default function RestoreSheet({
  payload,
}: {
  payload: CheckedBackup;
}): ReactElement {
  const { file, createdAt, present, counts } = payload;
  const sheet = useSheetRef<'restore'>();
  const [state, run] = useSheetJobs();
  const close = (): void => sheet.current.hide();
  const isBackingUp = state.isBusy && state.job === BACKING_UP;

  return (
    <Sheet
      title="Restore this backup?"
      emblem={<IconDisc icon="backup-restore" tone="bad" />}
      canDismiss={!state.isBusy}
      footer={
        <>
          <JobStatus {...state} />
          <Button
            label="Back up present data first"
            look="outline"
            icon="tray-arrow-down"
            isBusy={isBackingUp}
            isDisabled={state.isBusy && !isBackingUp}
            onPress={() => run(BACKING_UP)}
          />
          <Columns>
            <Button
              label="Cancel"
              look="cancel"
              isDisabled={state.isBusy}
              onPress={close}
            />
            <Button
              label="Replace all"
              look="danger"
              isBusy={state.isBusy && !isBackingUp}
              isDisabled={isBackingUp}
              onPress={() => run(restoring(file, close))}
            />
          </Columns>
        </>
      }
    >
      <Typography>
        It was made on {formatDay(dayOf(new Date(createdAt)))}, and will replace
        everything on this device. This cannot be undone.
      </Typography>
      <BackupCounts present={present} counts={counts} />
    </Sheet>
  );
}
