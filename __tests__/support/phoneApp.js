import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import App from '../../App';
import { openDriver } from '../../src/api/database/openDriver';
import { useSettingsJob } from '../../src/hooks/fileJobs';
import { useOpenSheets } from '../../src/hooks/openSheet';
import { queryClient } from '../../src/hooks/queryClient';
import { clearListFilters } from '../../src/hooks/viewChoices';
import { useWorkspace } from '../../src/hooks/workspace';
import { memoryDriver } from './memoryDriver';

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 10) });
});

/** Starts the whole app on a database, as after a kill. Returns the driver. */
export async function launch(driver = memoryDriver()) {
  queryClient.clear();
  clearListFilters();
  useOpenSheets.setState({ ids: [] });
  useSettingsJob.setState(useSettingsJob.getInitialState(), true);
  useWorkspace.setState(useWorkspace.getInitialState());
  openDriver.mockResolvedValue(driver);
  render(<App />);
  await settle();
  return driver;
}

/** Lets reads, writes and sheet animations finish. */
export async function settle() {
  for (let round = 0; round < 8; round++) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

/** Of controls that share a name, the one on top. */
export async function tap(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await settle();
}

export async function openTab(name) {
  fireEvent.press(
    within(screen.UNSAFE_getByProps({ role: 'tablist' })).getByText(name),
  );
  await settle();
}

export const field = label => screen.getAllByLabelText(label).at(-1);

export async function fill(values) {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(field(label), value);
    await settle();
    fireEvent(field(label), 'blur');
  }
  await settle();
}

/** Turns the open date sheet's wheel, to a local Date. */
export function turnWheelTo(date) {
  fireEvent(screen.UNSAFE_getByType('DatePicker'), 'dateChange', date);
}
