import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from '../components/ui/EmptyState';
import Typography from '../components/ui/Typography';
import { theme } from '../theme';

const PROBLEMS = {
  'in-use': {
    icon: 'tab',
    title: 'Already open in another tab',
    hint: 'Your data can be open in one tab at a time. Close the other tab, then try again.',
  },
  newer: {
    icon: 'update',
    title: 'Your data is from a newer version',
    hint: 'Update the app to open it. Nothing has been changed or deleted.',
  },
  unreadable: {
    icon: 'database-alert-outline',
    title: 'Your data could not be opened',
    hint: 'Nothing has been changed or deleted. Check that the device has free space, then try again. Reinstalling the app erases the data, so do that only to restore a backup.',
  },
  unexpected: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    hint: 'Everything that you saved is safe.',
  },
} as const;

type Props = { problem: keyof typeof PROBLEMS; onRetry: () => void };

/** Takes the place of the whole app. */
export default function WorkspaceProblem({
  problem,
  onRetry,
}: Props): ReactElement {
  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      <Typography variant="tabTitle" level={1}>
        Coaching Workspace
      </Typography>
      <EmptyState
        {...PROBLEMS[problem]}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: theme.columnWidth,
    paddingVertical: 64,
  },
});
