import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { createRef, useContext } from 'react';
import { Text } from 'react-native';
import { IsSheetOpeningContext } from '../sheetOpening';
import { BottomSheet } from './BottomSheet';

jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/mock'),
);

const onClose = jest.fn();
const getSheet = () => screen.UNSAFE_getAllByType(TrueSheet)[0];

function Sheet({ label = 'Release', ...props }) {
  return (
    <BottomSheet
      title={label}
      backgroundColor="white"
      cornerRadius={32}
      onClose={onClose}
      {...props}
    >
      <Text>{label}</Text>
    </BottomSheet>
  );
}

/** Holds the first sheet's next closing animation; the returned function ends it. */
function holdClosingAnimation() {
  const sheet = getSheet();
  let resolveDismissal;
  sheet.instance.dismiss = () => new Promise(resolve => (resolveDismissal = resolve));
  return () =>
    act(async () => {
      sheet.props.onDidDismiss();
      resolveDismissal();
    });
}

beforeEach(() => onClose.mockClear());

test('mounts no content while closed', () => {
  render(<Sheet isOpen={false} />);
  expect(screen.queryByText('Release')).toBeNull();
});

test("presents at the content's height, with the content's ScrollView", () => {
  const scrollRef = createRef();
  render(<Sheet isOpen scrollRef={scrollRef} />);
  expect(getSheet().props).toMatchObject({
    detents: ['auto'],
    initialDetentIndex: 0,
    scrollableRef: scrollRef,
  });
});

test("gives screen readers its title and none of the library's English strings", () => {
  render(<Sheet isOpen />);
  expect(getSheet().props).toMatchObject({
    accessibilityOptions: { paneTitle: 'Release' },
    grabber: false,
  });
});

test('tells its content when the opening animation has ended', () => {
  const Content = () => (useContext(IsSheetOpeningContext) ? 'opening' : 'open');
  render(<Sheet isOpen label={<Content />} />);
  expect(screen.getByText('opening')).toBeOnTheScreen();
  act(() => getSheet().props.onDidPresent());
  expect(screen.getByText('open')).toBeOnTheScreen();
});

test('keeps its content until the closing animation ends', async () => {
  render(<Sheet isOpen />);
  const endAnimation = holdClosingAnimation();
  screen.rerender(<Sheet isOpen={false} />);
  expect(screen.getByText('Release')).toBeOnTheScreen();
  await endAnimation();
  expect(screen.queryByText('Release')).toBeNull();
});

test('calls onClose when the user dismisses it', () => {
  render(<Sheet isOpen />);
  act(() => getSheet().props.onDidDismiss());
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('presents again if isOpen stays true after the user dismisses it', () => {
  render(<Sheet isOpen />);
  const firstInstance = getSheet().instance;
  act(() => getSheet().props.onDidDismiss());
  expect(getSheet().instance).not.toBe(firstInstance);
});

test('presents again if it is reopened during the closing animation', async () => {
  render(<Sheet isOpen />);
  const firstInstance = getSheet().instance;
  const endAnimation = holdClosingAnimation();
  screen.rerender(<Sheet isOpen={false} />);
  screen.rerender(<Sheet isOpen />);
  await endAnimation();
  expect(getSheet().instance).not.toBe(firstInstance);
});

test('does not call onClose when another sheet replaces it', async () => {
  const createSheets = openLabel =>
    ['Menu', 'Confirm'].map(label => (
      <Sheet key={label} label={label} isOpen={label === openLabel} />
    ));
  render(<>{createSheets('Menu')}</>);
  const endAnimation = holdClosingAnimation();
  screen.rerender(<>{createSheets('Confirm')}</>);
  await endAnimation();
  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByText('Confirm')).toBeOnTheScreen();
});
