import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';
import { ServicesContext } from '../../hooks/useServices';
import { Countdown } from './Countdown';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const onCountdownRender = jest.fn();
const onHostRender = jest.fn();
const services = { clock: { now: () => Date.now() } };

function HostScreen() {
  onHostRender();
  return (
    <Profiler id="countdown" onRender={onCountdownRender}>
      <Countdown targetTime={60_000} />
    </Profiler>
  );
}

const CoveringScreen = () => null;

function advanceSeconds(seconds) {
  for (let index = 0; index < seconds; index++) act(() => jest.advanceTimersByTime(1000));
}

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  AppState.currentState = 'active';
  render(
    <ServicesContext value={services}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Host" component={HostScreen} />
          <Stack.Screen name="Covering" component={CoveringScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
});

afterEach(() => jest.useRealTimers());

test('counts down without rendering its screen again', () => {
  onHostRender.mockClear();
  advanceSeconds(5);
  expect(screen.getByText('0:00:55')).toBeTruthy();
  expect(onHostRender).not.toHaveBeenCalled();
});

test.each([
  ['behind another screen', () => act(() => navigation.navigate('Covering'))],
  ['in the background', () => setAppState('background')],
])('does not render %s', (_, hideScreen) => {
  hideScreen();
  onCountdownRender.mockClear();
  advanceSeconds(5);
  expect(onCountdownRender).not.toHaveBeenCalled();
});

test('catches up when its screen is shown again', () => {
  act(() => navigation.navigate('Covering'));
  advanceSeconds(20);
  act(() => navigation.goBack());
  act(() => jest.advanceTimersByTime(0));
  expect(screen.getByText('0:00:40')).toBeTruthy();
});
