import {
  ACCOUNT_EMAIL,
  attemptBackup,
  createBackedUpDevice,
  createDevice,
  createSignedInDevice,
  getQueueEntry,
  launchDevice,
  listCloudTitles,
  listRequestRoutes,
} from '@test/backup-device';
import { createJokesWithTitles } from '@test/builders';
import { buildErrorResponse } from '@test/fake-server';

const PORTAL_PAGE = '<html>Accept the terms to use this Wi-Fi</html>';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.useRealTimers());

describe('a failed backup', () => {
  it.each([
    ['a captive portal’s 200', { status: 200, body: PORTAL_PAGE }, 'unreachable'],
    ['a captive portal’s 401', { status: 401, body: PORTAL_PAGE }, 'unreachable'],
    ['a 400', buildErrorResponse(400, 'invalid_snapshot'), 'rejected'],
    ['a 413', buildErrorResponse(413, 'payload_too_large'), 'tooLarge'],
    ['a 500', buildErrorResponse(500, 'internal_error'), 'serverError'],
    ['a proxy’s 502', { status: 502, body: 'Bad Gateway' }, 'serverError'],
  ])('changes only the queue after %s', async (_name, response, reason) => {
    const device = await createSignedInDevice(['A']);
    device.transport.mockResolvedValue(response);

    await attemptBackup(device);

    expect(device.controller.state$.peek()).toMatchObject({
      queueEntry: { reason },
      lastBackupAt: null,
      isSignedIn: true,
    });
  });

  it('is queued when signed out', async () => {
    const device = await createDevice(['A']);

    await attemptBackup(device);

    expect(getQueueEntry(device).reason).toBe('signedOut');
  });

  it.each([
    [14_999, null],
    [15_000, 'timeout'],
  ])('after %d ms without a response has the reason %s', async (elapsedMs, reason) => {
    const device = await createSignedInDevice(['A']);
    device.transport.mockReturnValue(new Promise(() => {}));

    void attemptBackup(device);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getQueueEntry(device).reason).toBe(reason);
  });

  it('ends the session after a 401', async () => {
    const device = await createSignedInDevice(['A']);
    device.server.revokeTokens(ACCOUNT_EMAIL);

    await attemptBackup(device);

    expect(device.controller.state$.peek()).toMatchObject({
      queueEntry: { reason: 'unauthorized' },
      isSignedIn: false,
    });
  });

  it('keeps the session while the keychain is locked', async () => {
    const device = await createSignedInDevice(['A']);
    device.tokenStore.readToken.mockRejectedValue(new Error('User interaction is not allowed'));

    await attemptBackup(device);

    expect(device.controller.state$.peek()).toMatchObject({
      queueEntry: { reason: 'keychainLocked' },
      isSignedIn: true,
    });
  });
});

describe('a queued backup', () => {
  it.each(['reconnect', 'foreground', 'background'])(
    'completes on %s, whatever the toggle and the interval',
    async (trigger) => {
      const device = await createBackedUpDevice(['A']);
      await device.controller.setAutoBackup(false);
      createJokesWithTitles(device.database, ['B']);
      device.transport.mockRejectedValueOnce(new Error('Network Error'));
      await attemptBackup(device);

      await device.controller.scheduler.handleTrigger(trigger);

      expect(listCloudTitles(device)).toEqual(['A', 'B']);
    },
  );

  it('completes after process death during the request', async () => {
    const device = await createSignedInDevice(['A']);
    await device.controller.setAutoBackup(false);
    device.transport.mockReturnValueOnce(new Promise(() => {}));
    void attemptBackup(device);
    await jest.advanceTimersByTimeAsync(0);

    const { controller } = await launchDevice(device);
    await controller.scheduler.handleAppStateChange('foreground');

    expect(listCloudTitles(device)).toEqual(['A']);
  });

  it.each([
    [500, 'internal_error', true],
    [401, 'unauthorized', false],
  ])('that was announced and then receives a %d (%s) has isAnnounced %s', async (status, code, isAnnounced) => {
    const device = await createSignedInDevice(['A']);
    device.transport
      .mockRejectedValueOnce(new Error('Network Error'))
      .mockResolvedValue(buildErrorResponse(status, code));
    await attemptBackup(device);

    await device.controller.scheduler.handleTrigger('reconnect');

    expect(getQueueEntry(device).isAnnounced).toBe(isAnnounced);
  });
});

describe('auto backup', () => {
  it.each([
    ['background', 599_999, ['A']],
    ['background', 600_000, ['A', 'B']],
    ['background', -86_400_000, ['A', 'B']],
    ['foreground', 599_999, ['A']],
    ['foreground', 600_000, ['A', 'B']],
  ])('on %s, %d ms after the last backup, leaves %j in the cloud', async (appState, elapsedMs, expectedTitles) => {
    const device = await createBackedUpDevice(['A']);
    createJokesWithTitles(device.database, ['B']);
    jest.setSystemTime(Date.now() + elapsedMs);

    await device.controller.scheduler.handleAppStateChange(appState);

    expect(listCloudTitles(device)).toEqual(expectedTitles);
  });

  it('sends nothing when no data changed', async () => {
    const device = await createBackedUpDevice(['A']);
    jest.setSystemTime(Date.now() + 600_000);

    await device.controller.scheduler.handleAppStateChange('background');

    expect(listRequestRoutes(device)).toEqual([]);
  });

  it.each(['foreground', 'background'])('sends nothing on %s when it is off', async (appState) => {
    const device = await createSignedInDevice(['A']);
    await device.controller.setAutoBackup(false);

    await device.controller.scheduler.handleAppStateChange(appState);

    expect(listRequestRoutes(device)).toEqual([]);
  });

  it('does not upload an install that has never held data', async () => {
    const device = await createSignedInDevice();

    await device.controller.scheduler.handleAppStateChange('foreground');

    expect(listRequestRoutes(device)).toEqual(['GET /snapshot/meta']);
  });

  it('queues nothing when an unchanged device launches offline', async () => {
    const device = await createBackedUpDevice(['A']);
    device.networkMonitor.setOffline(true);

    await device.controller.scheduler.handleAppStateChange('foreground');

    expect(getQueueEntry(device)).toBeNull();
  });

  it('keeps the base when a 404 is not about the Snapshot', async () => {
    const device = await createBackedUpDevice(['A']);
    device.transport.mockResolvedValueOnce(buildErrorResponse(404, 'route_not_found'));

    await device.controller.scheduler.handleAppStateChange('foreground');

    expect(device.controller.liveState$.peek().hasChanges).toBe(false);
  });
});
