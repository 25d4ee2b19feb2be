import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DirectionRoot } from './DirectionRoot';

const createTree = direction => (
  <DirectionRoot direction={direction}>
    <Text>Halqa</Text>
  </DirectionRoot>
);

test('changes the direction without remounting its children', () => {
  render(createTree('ltr'));
  const child = screen.getByText('Halqa');
  screen.rerender(createTree('rtl'));
  expect(screen.root).toHaveStyle({ direction: 'rtl' });
  expect(child).toBeOnTheScreen();
});
