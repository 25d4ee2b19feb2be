import { render } from '@testing-library/react-native';
import { Profiler, useLayoutEffect } from 'react';
import { Deferred } from './Deferred';

const onEvent = jest.fn();

function MountProbe({ name }) {
  useLayoutEffect(() => void onEvent(name), [name]);
  return null;
}

/** Returns the names of the mounted probes in order, with "commit" after each commit. */
function recordMounts(element) {
  onEvent.mockClear();
  render(
    <Profiler id="root" onRender={() => onEvent('commit')}>
      {element}
    </Profiler>,
  );
  return onEvent.mock.calls.flat();
}

test('commits its fallback before its children', () => {
  const events = recordMounts(
    <Deferred fallback={<MountProbe name="fallback" />}>
      <MountProbe name="children" />
    </Deferred>,
  );
  expect(events).toEqual(['fallback', 'commit', 'children', 'commit']);
});

test('commits the children of a nested Deferred after their siblings', () => {
  const events = recordMounts(
    <Deferred>
      <MountProbe name="hero" />
      <Deferred>
        <MountProbe name="grid" />
      </Deferred>
    </Deferred>,
  );
  expect(events).toEqual(['commit', 'hero', 'commit', 'grid', 'commit']);
});
