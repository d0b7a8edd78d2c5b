import type { ReactElement } from 'react';
import BackupRows from '../../components/Settings/BackupRows';
import ActionRow from '../../components/ui/ActionRow';
import Notice from '../../components/ui/Notice';
import ScrollScreen from '../../components/ui/ScrollScreen';
import Section from '../../components/ui/Section';
import { useSettingsJob } from '../../hooks/fileJobs';
import { confirm } from '../../hooks/openSheet';
import { useDeleteAllData, useRemoveSamples } from '../../hooks/workspace';

export default function Settings(): ReactElement {
  const removeSamples = useRemoveSamples();
  const deleteAll = useDeleteAllData();
  // A delete also clears temporary files, a backup that is not yet saved among them.
  const isFileInUse = useSettingsJob(({ isBusy }) => isBusy);

  async function askToRemoveSamples(): Promise<void> {
    const message =
      'Samples that you edited, and programs that your own quotes refer to, will stay. The rest cannot be brought back.';
    if (
      await confirm({
        title: 'Remove the samples?',
        message,
        confirmLabel: 'Remove',
      })
    ) {
      removeSamples.run();
    }
  }

  async function askToDeleteAll(): Promise<void> {
    const message =
      'Every program, quote, forecast and inquiry on this device will be erased. This cannot be undone.';
    if (
      await confirm({
        title: 'Delete everything?',
        message,
        wordToType: 'DELETE',
      })
    ) {
      deleteAll.run();
    }
  }

  return (
    <ScrollScreen title="Settings">
      <Notice
        icon="lock-open-outline"
        text="Your data is stored unencrypted on this device. Nothing leaves it unless you send it. It is left out of cloud backups and transfers to a new phone, so back it up yourself."
      />
      <BackupRows />
      <Section caption="Remove">
        <ActionRow
          icon="broom"
          label="Remove sample records"
          hint="The programs and quotes that came with the app."
          isDisabled={isFileInUse}
          onPress={askToRemoveSamples}
        />
        <ActionRow
          icon="trash-can-outline"
          tone="bad"
          label="Delete all my data"
          hint={deleteAll.isBusy ? 'Deleting…' : 'Everything on this device.'}
          isDisabled={isFileInUse || deleteAll.isBusy}
          onPress={askToDeleteAll}
        />
      </Section>
    </ScrollScreen>
  );
}
