/** @jest-environment ./test/support/hostRealmEnvironment.js */
import { screen } from '@testing-library/react-native';

import { createEngine } from '@/lib/detection/createEngine';
import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';

import { createPhoto } from '../support/createPhoto';
import { getHistoryRows, openTab, pressButton, renderApp } from '../support/renderApp';

// The real engine is slow under Jest's module sandbox.
jest.setTimeout(180_000);

test('check 2: a shared photo gets a result from the real engine, and a history entry', async () => {
  const app = await renderApp({ engine: createEngine(createNodeModelRuntime()) });

  await app.shareFile(await createPhoto(1024));

  expect(
    screen.getByText(/^(ORGANIC|LEANS ORGANIC|UNCLEAR|LEANS AI|AI GENERATED)$/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^\d+%$/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /, [01]\.\d\d$/ })).toHaveLength(6);
  expect(screen.getAllByText('n/a')).toHaveLength(3);

  await pressButton('Done');
  await openTab('History');

  expect(getHistoryRows()).toHaveLength(1);
});
