import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { AppState } from 'react-native';
import * as v from 'valibot';

import type { BuyResult, PurchaseService } from '@/lib/services';

/** The one non-consumable product, under the same id in both stores. */
const SKU = 'muster_full_unlock';

type Ownership = 'purchased' | 'pending' | 'none';

const hasCode = (error: unknown, ...codes: ErrorCode[]): boolean =>
  v.is(v.object({ code: v.picklist(codes) }), error);

/** expo-iap drops the code of a failed iOS sync, which leaves only StoreKit's "Request Canceled". */
const isDismissedSignIn = (error: unknown): boolean =>
  hasCode(error, ErrorCode.UserCancelled) || /request cancell?ed/i.test(String(error));

const isAcknowledged = (purchase: Purchase): boolean =>
  'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;

/** The App Store's and Google Play's billing. */
export function storePurchases(): PurchaseService {
  let saveUnlock: (() => Promise<void>) | undefined;
  let settleBuy: ((result: BuyResult | Promise<BuyResult>) => void) | undefined;
  let listening = false;
  let connection: Promise<boolean> | undefined;

  /** Saves the unlock, then finishes the transaction: Google refunds one that is left open. */
  async function honor(purchases: Purchase[]): Promise<Ownership> {
    const ours = purchases.filter(({ productId }) => productId === SKU);
    const paid = ours.filter(({ purchaseState }) => purchaseState === 'purchased');
    if (paid.length === 0)
      return ours.some(({ purchaseState }) => purchaseState === 'pending') ? 'pending' : 'none';
    await saveUnlock?.();
    // One that fails to finish is tried again on the next return to the foreground.
    await Promise.allSettled(
      paid
        .filter((purchase) => !isAcknowledged(purchase))
        .map((purchase) => finishTransaction({ purchase, isConsumable: false })),
    );
    return 'purchased';
  }

  const asBuyResult = (ownership: Ownership): BuyResult =>
    ownership === 'none' ? 'offline' : ownership;

  async function resultOfError(error: unknown): Promise<BuyResult> {
    if (hasCode(error, ErrorCode.UserCancelled)) return 'cancelled';
    if (hasCode(error, ErrorCode.DeferredPayment, ErrorCode.Pending)) return 'pending';
    if (hasCode(error, ErrorCode.AlreadyOwned)) return owned().then(asBuyResult, () => 'offline');
    return 'offline';
  }

  function listen(): void {
    if (listening) return;
    purchaseUpdatedListener((purchase) => {
      if (purchase.productId !== SKU) return;
      const result = honor([purchase]).then(asBuyResult);
      settleBuy?.(result);
    });
    purchaseErrorListener((error) => settleBuy?.(resultOfError(error)));
    listening = true;
  }

  /** Connects once, and again after any call fails. */
  async function connected<Result>(call: () => Promise<Result>): Promise<Result> {
    try {
      listen();
      if (!(await (connection ??= initConnection()))) throw new Error('The store is unavailable');
      return await call();
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  const owned = (): Promise<Ownership> => connected(() => getAvailablePurchases()).then(honor);

  async function getPrice(): Promise<string> {
    const products = await connected(() => fetchProducts({ skus: [SKU], type: 'in-app' }));
    const product = products?.find(({ id }) => id === SKU);
    if (!product) throw new Error('The store does not list the unlock');
    return product.displayPrice;
  }

  return {
    getPrice,

    // The outcome comes through a listener or as a rejection, and the first to come counts.
    buy: () =>
      new Promise((resolve) => {
        settleBuy = resolve;
        connected(() =>
          requestPurchase({
            type: 'in-app',
            request: { apple: { sku: SKU }, google: { skus: [SKU] } },
          }),
        ).then(
          async () => {
            // iOS sends no event for a transaction that it has already reported.
            if ((await owned().catch(() => 'none')) === 'purchased') resolve('purchased');
          },
          (error: unknown) => resolve(resultOfError(error)),
        );
      }),

    async restore() {
      try {
        await connected(() => restorePurchases());
      } catch (error) {
        if (isDismissedSignIn(error)) return 'cancelled';
        throw error;
      }
      const ownership = await owned();
      // Offline, Google Play answers from its cache, so "none" counts only if the price loads too.
      if (ownership === 'none') await getPrice();
      return ownership === 'purchased' ? 'restored' : ownership;
    },

    onPurchased(listener) {
      saveUnlock = listener;
      // A payment that completed while the app was closed sends no event. Offline, this waits.
      const catchUp = (): void => void owned().catch(() => undefined);
      catchUp();
      const foreground = AppState.addEventListener('change', (state) => {
        if (state === 'active') catchUp();
      });
      return () => {
        saveUnlock = undefined;
        foreground.remove();
      };
    },
  };
}
