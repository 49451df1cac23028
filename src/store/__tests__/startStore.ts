import { createApps } from '@/domain/__tests__/builders';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createAppStore } from '../createAppStore';

/** Returns fakes whose storage has the JSON of each entry of `storedData`. */
export function createServices(storedData = {}) {
  const services = createFakeServices(createApps('Mail', 'Docs', 'Maps'));
  for (const [key, value] of Object.entries(storedData)) {
    services.storage.values.set(key, JSON.stringify(value));
  }
  return services;
}

/** Starts a store as the app does. Passing the `services` of an earlier store is a restart. */
export async function startStore(services = createServices()) {
  const { state, actions } = createAppStore(services);
  await Promise.all([actions.loadData(), actions.refreshApps()]);
  await actions.synchronizeWidgets();
  return {
    ...services,
    services,
    actions,
    getState: state.getState,
    getUserData() {
      const { folders, templates, prefs } = state.getState();
      return { folders, templates, prefs };
    },
    getPushedFolders: () => services.homeFolders.device.getState().pushedFolders,
  };
}

export const startStoreWith = (storedData) => startStore(createServices(storedData));
