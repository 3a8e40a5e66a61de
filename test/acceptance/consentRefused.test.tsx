import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderApp, runAndFlush } from '../support/renderApp';

test('check 3: refusing consent after a tap inside the app shows the toast and saves nothing', async () => {
  const app = await renderApp({ settings: { overlayEnabled: true } });

  await runAndFlush(() => fireGestureHandler(getByGestureTestId('bubbleTap')));
  await runAndFlush(() => app.screenCapture.refuse());

  expect(app.screenCapture.requests).toHaveLength(1);
  expect(screen.getByText('Scan cancelled')).toBeOnTheScreen();
  expect(app.storage.historyStore.rows).toEqual([]);
});

test('check 3: refusing consent over another app shows the toast there and saves nothing', async () => {
  const app = await renderApp({ settings: { overlayEnabled: true } });
  await runAndFlush(() => app.lifecycle.setForeground(false));

  await runAndFlush(() => app.overlay.emit('onTap'));
  await runAndFlush(() => app.screenCapture.refuse());
  await runAndFlush(() => app.lifecycle.setForeground(true));

  expect(app.overlay.store.getState().toast).toEqual({ text: 'Scan cancelled' });
  expect(screen.queryByText('Scan cancelled')).toBeNull();
  expect(app.storage.historyStore.rows).toEqual([]);
});
