/** @jest-environment ./test/support/hostRealmEnvironment.js */
import { Socket } from 'node:net';

import { screen } from '@testing-library/react-native';

import { createEngine } from '@/lib/detection/createEngine';
import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';

import { getHistoryRows, openTab, pressButton, renderApp, runAndFlush } from '../support/renderApp';

const VERDICT = /^(ORGANIC|LEANS ORGANIC|UNCLEAR|LEANS AI|AI GENERATED)$/;

test('check 11: an image scan and a screen scan complete with no network', async () => {
  const attemptNetwork = jest.fn(() => {
    throw new Error('the network is unreachable');
  });
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(attemptNetwork);
  Object.assign(globalThis, {
    fetch: attemptNetwork,
    XMLHttpRequest: attemptNetwork,
    WebSocket: attemptNetwork,
  });
  const app = await renderApp({
    engine: createEngine(createNodeModelRuntime()),
    settings: { overlayEnabled: true },
  });

  await app.shareFile();
  expect(screen.getByText(VERDICT)).toBeOnTheScreen();
  await pressButton('Done');

  await runAndFlush(() => app.lifecycle.setForeground(false));
  await runAndFlush(() => app.overlay.emit('onTap'));
  await runAndFlush(() => app.screenCapture.grant());
  await runAndFlush(() => app.services.scan.waitUntilSettled());
  expect(app.overlay.store.getState().panel?.title).toMatch(VERDICT);

  await runAndFlush(() => app.overlay.emit('onPanelAction'));
  await pressButton('Done');
  await openTab('History');
  expect(getHistoryRows()).toHaveLength(2);
  expect(attemptNetwork).not.toHaveBeenCalled();
});

afterEach(() => jest.restoreAllMocks());
