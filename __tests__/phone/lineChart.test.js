import { fireEvent, render, screen } from '@testing-library/react-native';
import LineChart from '../../src/components/ui/LineChart';
import { aBurnDown } from '../support/charts';

function touchAt(locationX) {
  fireEvent(screen.getByRole('img'), 'responderGrant', {
    nativeEvent: { locationX, locationY: 100 },
  });
}

test('a chart is described, and gives the value under a finger until it changes', () => {
  render(<LineChart chart={aBurnDown()} />);
  fireEvent(
    screen.getByRole('img', { name: /^Remaining work units\. Actual/ }),
    'layout',
    {
      nativeEvent: { layout: { width: 300 } },
    },
  );
  touchAt(0);
  expect(screen.getByText('Actual: 60 on 1 Mar 2027')).toBeOnTheScreen();
  touchAt(300);
  expect(screen.getByText('Projection: 0 on 12 Apr 2027')).toBeOnTheScreen();

  screen.rerender(<LineChart chart={aBurnDown({ marker: undefined })} />);
  expect(screen.queryByText(/^Projection: /)).toBeNull();
});
