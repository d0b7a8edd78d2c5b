import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ProgramBadges from '../../components/Programs/ProgramBadges';
import Bullets from '../../components/ui/Bullets';
import Button from '../../components/ui/Button';
import Fact from '../../components/ui/Fact';
import Group from '../../components/ui/Group';
import MissingRecord from '../../components/ui/MissingRecord';
import Notice from '../../components/ui/Notice';
import ScrollScreen from '../../components/ui/ScrollScreen';
import Typography from '../../components/ui/Typography';
import { deviceMarks } from '../../device/locale';
import { useProgram, useProgramDeletion } from '../../hooks/programs';
import { formatPriceRange } from '../../rules/money';
import { countOf } from '../../rules/text';
import { theme } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export default function ProgramDetail({
  navigation,
  route: { params },
}: ScreenProps<'ProgramDetail'>): ReactElement {
  const program = useProgram(params.programId);
  const askToDelete = useProgramDeletion();
  if (!program) {
    return <MissingRecord title="Program" noun="program" record={program} />;
  }

  return (
    <ScrollScreen
      title="Program"
      action={
        <Button
          label="Edit"
          look="link"
          onPress={() => navigation.navigate('ProgramEdit', params)}
        />
      }
      footer={
        <Button
          label="Start quote"
          icon="file-document-plus-outline"
          onPress={() => navigation.navigate('QuoteEdit', params)}
        />
      }
    >
      <View style={styles.summary}>
        <Typography variant="display" level={2}>
          {program.title}
        </Typography>
        <ProgramBadges program={program} />
      </View>
      {program.summary !== '' && <Notice text={program.summary} />}
      <Group caption="Details">
        <Fact label="Duration" value={countOf(program.durationWeeks, 'week')} />
        <Fact label="Sessions" value={String(program.sessions)} />
        <Fact
          label="Price range"
          value={formatPriceRange(program, deviceMarks)}
        />
      </Group>
      {program.outcomes.length > 0 && (
        <Group caption="Outcomes">
          <Bullets items={program.outcomes} />
        </Group>
      )}
      <Button
        label="Delete"
        look="dangerOutline"
        icon="trash-can-outline"
        onPress={() => askToDelete(program, navigation.goBack)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ summary: { gap: theme.space.sm } });
