import { Keyboard } from 'react-native';
import { SheetManager, type Sheets } from 'react-native-actions-sheet';
import { create } from 'zustand';
import { buzz } from '../device/haptics';

/** The sheets on screen, bottom one first. */
export const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Resolves with the sheet's answer, or with nothing if it is dismissed. */
export async function openSheet<Id extends keyof Sheets>(
  id: Id,
  payload: Sheets[Id]['payload'],
): Promise<Sheets[Id]['returnValue'] | undefined> {
  if (useOpenSheets.getState().ids.includes(id)) {
    return undefined;
  }
  useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
  Keyboard.dismiss();
  buzz('menu');
  const answer = await SheetManager.show(id, { payload, context: 'global' });
  useOpenSheets.setState(({ ids }) => ({
    ids: ids.filter(other => other !== id),
  }));
  return answer;
}

/** Asks before something that cannot be undone. */
export async function confirm(
  question: Sheets['confirm']['payload'],
): Promise<boolean> {
  return (await openSheet('confirm', question)) === true;
}

type Choice = Sheets['choose']['payload'];

export async function choose<Value extends string>(
  choice: Omit<Choice, 'options'> & {
    options: (Choice['options'][number] & { value: Value })[];
  },
): Promise<Value | undefined> {
  return (await openSheet('choose', choice)) as Value | undefined;
}
