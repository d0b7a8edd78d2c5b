import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceMarks } from '../../device/locale';
import { formatNumber } from '../../rules/decimals';
import { theme } from '../../theme';
import type { CheckedBackup, ListName } from '../../types/backups';
import Group from '../ui/Group';
import Typography from '../ui/Typography';

const LISTS: [ListName, string][] = [
  ['programs', 'Programs'],
  ['quotes', 'Quotes'],
  ['forecasts', 'Forecasts'],
  ['inquiries', 'Inquiries'],
];

/** What a backup holds, beside what it would replace. */
export default function BackupCounts({
  present,
  counts,
}: Pick<CheckedBackup, 'present' | 'counts'>): ReactElement {
  return (
    <Group>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        <Typography variant="label" style={styles.count}>
          Now
        </Typography>
        <Typography variant="label" style={styles.count}>
          Backup
        </Typography>
      </View>
      {LISTS.map(([list, name]) => {
        const now = formatNumber(present[list], deviceMarks);
        const restored = formatNumber(counts[list], deviceMarks);
        return (
          <View
            key={list}
            accessible
            role="group"
            aria-label={`${name}: ${now} now, ${restored} in the backup`}
            style={styles.row}
          >
            <Typography style={styles.name}>{name}</Typography>
            <Typography style={styles.count}>{now}</Typography>
            <Typography variant="strong" style={styles.count}>
              {restored}
            </Typography>
          </View>
        );
      })}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: theme.space.sm },
  name: { flex: 1.2 },
  count: { flex: 1, textAlign: 'right' },
});
