import { AppState } from 'react-native';

const PATIENCE_SECONDS = 15;

/**
 * Rejects when the store stays silent. Time spent on the store's own payment or sign-in sheet,
 * while the app is not active, does not count.
 */
export function withPatience<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    let waited = 0;
    const timer = setInterval(() => {
      waited = AppState.currentState === 'active' ? waited + 1 : 0;
      if (waited < PATIENCE_SECONDS) return;
      clearInterval(timer);
      reject(new Error('The store did not reply'));
    }, 1000);
    void call.then(resolve, reject).finally(() => clearInterval(timer));
  });
}
