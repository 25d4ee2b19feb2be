import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { use, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ServicesContext } from '../../hooks/useServices';
import { createI18n } from '../../i18n/createI18n';
import { SearchField } from './SearchField';

const PENDING_PROMISE = new Promise(() => {});

/** Suspends for the query "slow", so that its transition stays pending. */
function Search({ onSubmit }) {
  const [query, setQuery] = useState('');
  if (query === 'slow') use(PENDING_PROMISE);
  return <SearchField label="Search" value={query} onChange={setQuery} onSubmit={onSubmit} />;
}

async function renderAndType(text, onSubmit?) {
  render(
    <ServicesContext value={{ haptics: { trigger: jest.fn() } }}>
      <I18nextProvider i18n={createI18n('en')}>
        <Search onSubmit={onSubmit} />
      </I18nextProvider>
    </ServicesContext>,
  );
  await act(async () => fireEvent.changeText(getField(), text));
}

const getField = () => screen.getByLabelText('Search');

test('shows the typed text while the results are still rendering', async () => {
  await renderAndType('slow');
  expect(getField()).toHaveDisplayValue('slow');
});

test('submits the typed text while the results are still rendering', async () => {
  const onSubmit = jest.fn();
  await renderAndType('slow', onSubmit);
  fireEvent(getField(), 'submitEditing');
  expect(onSubmit).toHaveBeenCalledWith('slow');
});

test('keeps the typed text once the results have rendered', async () => {
  await renderAndType('fast');
  expect(getField()).toHaveDisplayValue('fast');
});
