import '@shopify/flash-list/jestSetup';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ItemList } from './ItemList';

function createList(names) {
  return <ItemList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

beforeEach(() => jest.useFakeTimers());

test('a layout event of a row that a search has removed is ignored', () => {
  render(createList(['Elif', 'Hasan']));
  const { onLayout } = screen.UNSAFE_root.find(
    ({ props }) => props.index === 1 && props.onLayout,
  ).props;

  screen.rerender(createList(['Elif']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
});
