import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/announcements';
import type { FileJobState } from '../../hooks/fileJobs';
import { theme } from '../../theme';
import Notice from '../ui/Notice';
import Typography from '../ui/Typography';

/** A file job's progress or problem. A problem stays, since it may take a while to act on. */
export default function JobStatus({
  job,
  percent,
  problem,
}: Omit<FileJobState, 'isBusy'>): ReactElement | null {
  useAnnouncement(problem);
  if (problem) {
    return (
      <View role="alert">
        <Notice
          tone="bad"
          icon="alert-circle-outline"
          text={`${problem} Your data is unchanged.`}
        />
      </View>
    );
  }
  if (percent === undefined || percent === 100) {
    return null;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={job?.activity}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Typography variant="secondary">
        {job?.activity}… {percent}%
      </Typography>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: theme.space.xs, paddingVertical: theme.space.xs },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.divider,
  },
  done: { flex: 1, backgroundColor: theme.colors.accent },
});
