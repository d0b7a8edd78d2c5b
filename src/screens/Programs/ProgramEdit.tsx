import type { ReactElement } from 'react';
import ProgramForm from '../../components/Programs/ProgramForm';
import MissingRecord from '../../components/ui/MissingRecord';
import { useProgram, useProgramFormStart } from '../../hooks/programs';
import type { ScreenProps } from '../../types/navigation';

export default function ProgramEdit({
  navigation,
  route: { params },
}: ScreenProps<'ProgramEdit'>): ReactElement {
  const start = useProgramFormStart(params.programId);
  const isDeleted = useProgram(params.programId) === null;
  if (!start) {
    return <MissingRecord title="Program" noun="program" record={start} />;
  }
  return (
    <ProgramForm
      start={start}
      isDeleted={isDeleted}
      onSaved={() =>
        start.isNew
          ? navigation.replace('ProgramDetail', { programId: start.id })
          : navigation.goBack()
      }
    />
  );
}
