import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';

import { dragBubble } from '@/test/support/dragBubble';
import { renderApp, runAndFlush } from '@/test/support/renderApp';

const BUBBLE = { name: 'Scan the screen' };

let app: Awaited<ReturnType<typeof renderApp>>;
const getSettings = () => app.services.settings.store.getState().settings;

function performAccessibilityAction(actionName: string): Promise<void> {
  const bubble = screen.getByRole('button', BUBBLE);
  return runAndFlush(() =>
    fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

beforeEach(async () => {
  app = await renderApp({ settings: { overlayEnabled: true, overlayX: 1, overlayY: 0.5 } });
  jest.mocked(impactAsync).mockClear();
});

it('gives way to the native bubble in the background', async () => {
  await runAndFlush(() => app.lifecycle.setForeground(false));

  expect(screen.queryByRole('button', BUBBLE)).toBeNull();
  expect(app.overlay.store.getState().bubble).not.toBeNull();
});

it('stores the nearer edge and the height after a drag', async () => {
  await dragBubble({ translationX: -2000, translationY: -2000 });

  expect(getSettings()).toMatchObject({ overlayX: 0, overlayY: 0 });
  expect(impactAsync).not.toHaveBeenCalled();
});

it.each([
  { velocityX: 0, expectedEdge: 1 },
  { velocityX: -5000, expectedEdge: 0 },
])('ends a short drag at $velocityX dp/s on edge $expectedEdge', async (drag) => {
  await dragBubble({ translationX: -40, velocityX: drag.velocityX });

  expect(getSettings().overlayX).toBe(drag.expectedEdge);
});

it('plays one haptic on entering the dismiss zone', async () => {
  await dragBubble({ translationY: 2000 });

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

it('stays on when the system cancels a drag over the dismiss zone', async () => {
  await dragBubble({ translationY: 2000 }, State.CANCELLED);

  expect(getSettings()).toMatchObject({ overlayEnabled: true, overlayY: 1 });
});

it('asks for consent on the activate action', async () => {
  await performAccessibilityAction('activate');

  expect(app.screenCapture.requests).toMatchObject([{ movesAppToBackground: true }]);
});

it.each([
  { actionName: 'moveUp', expectedSign: -1 },
  { actionName: 'moveDown', expectedSign: 1 },
])('changes its height on the $actionName action', async ({ actionName, expectedSign }) => {
  await performAccessibilityAction(actionName);

  expect(Math.sign(getSettings().overlayY - 0.5)).toBe(expectedSign);
});

it('changes edge on the switchSide action', async () => {
  await performAccessibilityAction('switchSide');

  expect(getSettings()).toMatchObject({ overlayX: 0, overlayY: expect.closeTo(0.5) });
});

it('turns the eye off on the hide action', async () => {
  await performAccessibilityAction('hide');

  expect(getSettings().overlayEnabled).toBe(false);
});
