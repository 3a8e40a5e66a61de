import {
  flushPromises,
  launchServices,
  type LaunchedServices,
} from '@/test/support/launchServices';

const AT_REST = { x: 0, y: 0 };

let phone: LaunchedServices;
const getWindows = () => phone.overlay.store.getState();
const getSettings = () => phone.services.settings.store.getState().settings;
const getOverlayState = () => phone.services.overlay.store.getState();

async function showNativeBubble(): Promise<void> {
  await phone.services.overlay.setEnabled(true);
  phone.lifecycle.setForeground(false);
}

beforeEach(async () => {
  phone = await launchServices();
});
afterEach(() => jest.restoreAllMocks());

describe('the switch', () => {
  it('starts no service while it is off', () => {
    expect(getOverlayState().isActive).toBe(false);
    expect(getWindows().appearance).toBeNull();
  });

  it('stops the service when it is turned off', async () => {
    await phone.services.overlay.setEnabled(true);

    await phone.services.overlay.setEnabled(false);

    expect(getOverlayState().isActive).toBe(false);
    expect(getWindows().appearance).toBeNull();
  });

  it('stops a service that was still starting only after it has started', async () => {
    const stop = jest.spyOn(phone.overlay, 'stop');

    void phone.services.overlay.setEnabled(true);
    void phone.services.overlay.setEnabled(false);
    expect(stop).not.toHaveBeenCalled();
    await flushPromises();

    expect(getWindows().appearance).toBeNull();
  });

  it('opens the system setting without the permission, and turns on at the return', async () => {
    phone.overlay.setPermission('denied');

    await phone.services.overlay.setEnabled(true);
    expect(getWindows().isPermissionSettingOpen).toBe(true);
    expect(getOverlayState()).toEqual({ permission: 'denied', isActive: false });
    phone.overlay.setPermission('granted');
    phone.overlay.closePermissionSettings();

    expect(getOverlayState()).toEqual({ permission: 'granted', isActive: true });
  });

  it('stays off when the user returns without granting the permission', async () => {
    phone.overlay.setPermission('denied');

    await phone.services.overlay.setEnabled(true);
    phone.overlay.closePermissionSettings();

    expect(getOverlayState().isActive).toBe(false);
  });

  it('opens no setting on a device that cannot grant the permission', async () => {
    phone.overlay.setPermission('unsupported');

    await phone.services.overlay.setEnabled(true);

    expect(getWindows().isPermissionSettingOpen).toBe(false);
    expect(getOverlayState()).toEqual({ permission: 'unsupported', isActive: false });
  });

  it('reads off after a revocation that the service did not report', async () => {
    await showNativeBubble();

    phone.overlay.store.setState({ permission: 'denied' });
    phone.lifecycle.setForeground(true);

    expect(getOverlayState()).toEqual({ permission: 'denied', isActive: false });
    expect(getWindows().appearance).toBeNull();
  });

  it('reads off after a system stop, until the next resume restores the bubble', async () => {
    await showNativeBubble();

    phone.overlay.stopFromSystem();
    expect(getOverlayState().isActive).toBe(false);
    phone.lifecycle.setForeground(true);
    await flushPromises();
    phone.lifecycle.setForeground(false);

    expect(getOverlayState().isActive).toBe(true);
    expect(getWindows().bubble).not.toBeNull();
  });

  it('reads off, and does not retry by itself, when the service fails to start', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const start = jest.spyOn(phone.overlay, 'start').mockRejectedValue(new Error('not allowed'));

    await phone.services.overlay.setEnabled(true);
    await flushPromises();

    expect(getOverlayState().isActive).toBe(false);
    expect(start).toHaveBeenCalledTimes(1);
  });

  it('is on again after a restart of the app', async () => {
    await phone.services.overlay.setEnabled(true);

    phone = await launchServices({ storage: phone.storage });

    expect(getOverlayState().isActive).toBe(true);
  });
});

describe('the native bubble', () => {
  it('shows only while the app is in the background', async () => {
    await phone.services.overlay.setEnabled(true);
    expect(getWindows().bubble).toBeNull();

    phone.lifecycle.setForeground(false);
    expect(getWindows().bubble?.diameter).toBe(56);

    phone.lifecycle.setForeground(true);
    expect(getWindows().bubble).toBeNull();
  });

  it('appears where the in-app bubble was left', async () => {
    phone.services.overlay.savePosition({ x: 0, y: 0 });

    await showNativeBubble();

    expect(getWindows().bubble?.position).toEqual({ x: 36, y: 76 });
  });

  it('snaps to the nearer edge after a drop, and stores that position', async () => {
    await showNativeBubble();

    phone.overlay.emit('onDrop', { zone: 'screen', position: { x: 90, y: 76 }, velocity: AT_REST });

    expect(getWindows().bubble?.position).toEqual({ x: 36, y: 76 });
    expect(getSettings()).toMatchObject({ overlayX: 0, overlayY: 0 });
  });

  it('springs back after a drop that leaves the stored position unchanged', async () => {
    phone.services.overlay.savePosition({ x: 0, y: 0 });
    await showNativeBubble();
    const show = jest.spyOn(phone.overlay, 'show');

    phone.overlay.emit('onDrop', { zone: 'screen', position: { x: 90, y: 76 }, velocity: AT_REST });

    expect(show).toHaveBeenCalledTimes(1);
  });

  it('turns the eye off after a drop in the dismiss zone, and keeps its position', async () => {
    phone.services.overlay.savePosition({ x: 1, y: 0.8 });
    await showNativeBubble();
    const position = { x: 206, y: 850 };

    phone.overlay.emit('onDrop', { zone: 'dismiss', position, velocity: AT_REST });

    expect(getWindows()).toMatchObject({ bubble: null, appearance: null });
    expect(getSettings()).toMatchObject({ overlayEnabled: false, overlayX: 1, overlayY: 0.8 });
  });

  it('stays on its edge, inside the new safe area, after a rotation', async () => {
    phone.services.overlay.savePosition({ x: 1, y: 0.8 });
    await showNativeBubble();
    const insets = { top: 24, right: 48, bottom: 0, left: 0 };

    phone.overlay.setDisplay({ width: 915, height: 412, insets });

    expect(getWindows().bubble?.position).toEqual({ x: 831, y: expect.closeTo(210.4) });
  });
});
