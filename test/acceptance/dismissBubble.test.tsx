import { screen } from '@testing-library/react-native';

import { dragBubble } from '../support/dragBubble';
import { renderApp, runAndFlush } from '../support/renderApp';

const BUBBLE = { name: 'Scan the screen' };
const SWITCH = { name: 'Floating eye' };

test('check 6: dragging the bubble to the bottom removes it and turns the switch off', async () => {
  await renderApp({ settings: { overlayEnabled: true } });
  expect(screen.getByRole('switch', SWITCH)).toBeChecked();

  await dragBubble({ translationX: -170, translationY: 400 });

  expect(screen.queryByRole('button', BUBBLE)).toBeNull();
  expect(screen.getByRole('switch', SWITCH)).not.toBeChecked();
});

test('check 6: a drop in the zone over another app also turns the switch off', async () => {
  const app = await renderApp({ settings: { overlayEnabled: true } });
  await runAndFlush(() => app.lifecycle.setForeground(false));
  const drop = { zone: 'dismiss', position: { x: 206, y: 850 }, velocity: { x: 0, y: 0 } } as const;

  await runAndFlush(() => app.overlay.emit('onDrop', drop));
  expect(app.overlay.store.getState().bubble).toBeNull();
  await runAndFlush(() => app.lifecycle.setForeground(true));

  expect(screen.queryByRole('button', BUBBLE)).toBeNull();
  expect(screen.getByRole('switch', SWITCH)).not.toBeChecked();
});
