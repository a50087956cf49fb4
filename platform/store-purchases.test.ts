import * as library from 'expo-iap';
import { AppState } from 'react-native';

import { storePurchases } from './store-purchases';

jest.mock('expo-iap');

const iap = jest.mocked(library);
const SKU = 'muster_full_unlock';
const paid = { id: '1', productId: SKU, purchaseState: 'purchased' };
const held = { ...paid, purchaseState: 'pending' };
const other = { ...paid, productId: 'other' };
const STORE_ERRORS = [
  ...['network-error', 'remote-error', 'service-error', 'service-disconnected', 'service-timeout'],
  ...['billing-unavailable', 'init-connection', 'sync-error', 'ERR_UNEXPECTED'],
];

const idle = () => new Promise((resolve) => setImmediate(resolve));
const failure = (code, message = 'It failed') => Object.assign(new Error(message), { code });
const emitPurchase = (purchase) => iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => iap.purchaseErrorListener.mock.lastCall[0]({ code });
const become = (state) => (AppState.addEventListener.mock.lastCall[1](state), idle());
const saveUnlock = jest.fn();
const stopWatching = jest.fn();

async function launch() {
  const store = storePurchases();
  const stop = store.onPurchased(saveUnlock);
  await idle();
  return { ...store, stop };
}

/** Taps Buy, and lets the store reply once its sheet is up. */
async function buy(reply = () => {}) {
  const result = (await launch()).buy();
  await idle().then(reply).then(idle);
  return Promise.race([result, 'unsettled']);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: stopWatching });
  iap.initConnection.mockResolvedValue(true);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockResolvedValue([]);
  iap.fetchProducts.mockResolvedValue([{ id: SKU, displayPrice: '9,99 €' }]);
});

describe('the price', () => {
  test("is the store's own text", async () => {
    expect(await (await launch()).getPrice()).toBe('9,99 €');
    expect(iap.fetchProducts).toHaveBeenCalledWith({ skus: [SKU], type: 'in-app' });
  });

  test.each([
    ['the query fails', () => iap.fetchProducts.mockRejectedValueOnce(failure('query-product'))],
    ['the unlock is not listed', () => iap.fetchProducts.mockResolvedValueOnce([{ id: 'other' }])],
    ['connecting fails', () => iap.initConnection.mockRejectedValueOnce(failure('unknown'))],
    ['the store declines to connect', () => iap.initConnection.mockResolvedValueOnce(false)],
  ])('is missing when %s, and a retry gets it', async (_, failOnce) => {
    const store = storePurchases();
    failOnce();
    await expect(store.getPrice()).rejects.toThrow();
    expect(await store.getPrice()).toBe('9,99 €');
    expect(iap.purchaseUpdatedListener).toHaveBeenCalledTimes(1);
  });
});

describe('Buy', () => {
  test('unlocks, and finishes the purchase as a non-consumable', async () => {
    expect(await buy(() => emitPurchase(paid))).toBe('purchased');
    expect(iap.requestPurchase.mock.calls).toEqual([
      [{ type: 'in-app', request: { apple: { sku: SKU }, google: { skus: [SKU] } } }],
    ]);
    expect(saveUnlock).toHaveBeenCalledTimes(1);
    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: paid, isConsumable: false }]]);
  });

  test('finishes nothing until the unlock is saved', async () => {
    saveUnlock.mockReturnValue(new Promise(() => {}));
    expect(await buy(() => emitPurchase(paid))).toBe('unsettled');
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['a cash payment', held, 'pending'],
    ['an unknown state', { ...paid, purchaseState: 'unknown' }, 'offline'],
    ['another product', other, 'unsettled'],
  ])('neither unlocks nor finishes for %s', async (_, purchase, result) => {
    expect(await buy(() => emitPurchase(purchase))).toBe(result);
    expect(saveUnlock).not.toHaveBeenCalled();
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ...STORE_ERRORS.map((code) => [code, 'offline']),
  ])('reads %s as %s, from an event or a rejection, and stays locked', async (code, result) => {
    expect(await buy(() => emitError(code))).toBe(result);
    iap.requestPurchase.mockRejectedValue(failure(code));
    expect(await buy()).toBe(result);
    expect(saveUnlock).not.toHaveBeenCalled();
  });

  test.each([
    ['purchased', 'is paid', async () => [paid]],
    ['pending', 'is held', async () => [held]],
    ['offline', 'is not listed', async () => []],
    ['offline', 'cannot be looked up', () => Promise.reject(failure('service-error'))],
  ])('reads already-owned as %s when the unlock %s', async (result, _, owned) => {
    const reply = () => {
      iap.getAvailablePurchases.mockImplementation(owned);
      emitError('already-owned');
    };
    expect(await buy(reply)).toBe(result);
    expect(saveUnlock).toHaveBeenCalledTimes(result === 'purchased' ? 1 : 0);
  });

  test('ends when the store repeats a transaction and so sends no event', async () => {
    iap.getAvailablePurchases.mockResolvedValueOnce([]).mockResolvedValue([paid]);
    iap.requestPurchase.mockResolvedValue(paid);
    expect(await buy()).toBe('purchased');
  });
});

describe('Restore', () => {
  const restore = async () => storePurchases().restore();

  test.each([
    ['restored', 'a paid unlock', [other, paid]],
    ['pending', 'a held unlock', [held]],
    ['none', 'another product', [other]],
    ['none', 'nothing', []],
  ])('gives %s when the sync brings %s', async (result, _, owned) => {
    iap.restorePurchases.mockImplementation(() =>
      iap.getAvailablePurchases.mockResolvedValue(owned),
    );
    expect(await restore()).toBe(result);
  });

  test.each([
    ['user-cancelled', 'It failed'],
    ['ERR_UNEXPECTED', 'UnexpectedException: Request Canceled'],
  ])('is cancelled when sign-in ends with %s', async (code, message) => {
    iap.restorePurchases.mockRejectedValue(failure(code, message));
    expect(await restore()).toBe('cancelled');
  });

  describe.each(['restorePurchases', 'getAvailablePurchases'])('when %s fails', (call) => {
    test.each(STORE_ERRORS)('never reads %s as no previous purchase', async (code) => {
      iap[call].mockRejectedValue(failure(code));
      await expect(restore()).rejects.toMatchObject({ code });
    });
  });

  test('offline, trusts a cached purchase but not a cached empty list', async () => {
    iap.fetchProducts.mockRejectedValue(failure('network-error'));
    await expect(restore()).rejects.toThrow();
    iap.getAvailablePurchases.mockResolvedValue([paid]);
    expect(await restore()).toBe('restored');
  });
});

describe('without a tap', () => {
  test('the app connects once, after both listeners are attached', async () => {
    await launch();
    await become('active');
    const [updated, error, connect] = [
      iap.purchaseUpdatedListener,
      iap.purchaseErrorListener,
      iap.initConnection,
    ].map(({ mock }) => mock.invocationCallOrder[0]);
    expect(connect).toBeGreaterThan(Math.max(updated, error));
    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  test('a later approval unlocks', async () => {
    await buy(() => emitError('deferred-payment'));
    emitPurchase(paid);
    expect(saveUnlock).toHaveBeenCalledTimes(1);
  });

  test('a payment made while closed unlocks at launch, with no sign-in prompt', async () => {
    iap.getAvailablePurchases.mockResolvedValue([paid]);
    await launch();
    expect(saveUnlock).toHaveBeenCalledTimes(1);
    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });

  test('a launch offline is made good on return to the foreground', async () => {
    iap.initConnection.mockRejectedValueOnce(failure('init-connection'));
    iap.getAvailablePurchases.mockResolvedValue([paid]);
    await launch();
    await become('background');
    expect(saveUnlock).not.toHaveBeenCalled();
    await become('active');
    expect(saveUnlock).toHaveBeenCalledTimes(1);
  });

  test('a failed finish still unlocks, and is retried until it is acknowledged', async () => {
    iap.finishTransaction.mockRejectedValueOnce(failure('service-error'));
    expect(await buy(() => emitPurchase(paid))).toBe('purchased');
    for (const isAcknowledgedAndroid of [false, true]) {
      iap.getAvailablePurchases.mockResolvedValue([{ ...paid, isAcknowledgedAndroid }]);
      await become('active');
      expect(iap.finishTransaction).toHaveBeenCalledTimes(2);
    }
  });

  test('a listener that has stopped hears nothing', async () => {
    (await launch()).stop();
    emitPurchase(paid);
    expect(saveUnlock).not.toHaveBeenCalled();
    expect(stopWatching).toHaveBeenCalledTimes(1);
  });
});
