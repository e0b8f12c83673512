import { render, screen } from '@testing-library/react-native';
import { ListCell } from '../../src/components/ui/List/ListCell';

test('a late measurement goes to the row that the cell holds now, or nowhere', () => {
  const [first, recycled] = [jest.fn(), jest.fn()];
  render(<ListCell testID="cell" index={7} onLayout={first} />);
  const deliverLate = screen.getByTestId('cell').props.onLayout;

  screen.rerender(<ListCell testID="cell" index={0} onLayout={recycled} />);
  deliverLate('while recycled');
  screen.unmount();
  deliverLate('once gone');

  expect(first).not.toHaveBeenCalled();
  expect(recycled.mock.calls).toEqual([['while recycled']]);
});
