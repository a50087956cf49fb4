import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import type { Services } from '@/lib/services';

import { Root } from './app/Root';
import { localReminder } from './platform/local-reminder';
import { storePurchases } from './platform/store-purchases';

/** No analytics service is handed in, so nothing is collected. */
const services: Services = {
  purchases: storePurchases(),
  reminder: localReminder,
  clock: { now: Date.now },
};

function App(): ReactNode {
  return <Root services={services} />;
}

registerRootComponent(App);
