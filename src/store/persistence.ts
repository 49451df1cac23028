import type { StoreApi } from 'zustand/vanilla';

import type { UserData } from '@/domain/userData';
import { createWidgetFolder } from '@/domain/widgetFolder';
import type { Services } from '@/services/Services';
import { loadUserData, writeUserData } from '@/storage/userDataStorage';

import type { AppState } from './appState';

export interface Persistence {
  /** Reads storage, unless an earlier call succeeded. */
  loadData(): Promise<void>;
  /** Writes the result of `computeChanges`. Rejects while stored data is unreadable. */
  updateData(computeChanges: (data: UserData) => Partial<UserData>): Promise<void>;
  /** Writes every key, over unreadable data too. */
  replaceData(data: UserData): Promise<void>;
  /** Pushes the folders if the widgets may lack them: after a load or a failed push. */
  flushPendingPush(): Promise<void>;
}

export function reportPushFailure(error: unknown): void {
  console.warn('pushFolders failed; the push stays pending.', error);
}

/** Runs reads, writes and pushes one at a time. State changes only after a write succeeds. */
export function createPersistence(
  state: StoreApi<AppState>,
  { storage, homeFolders }: Services,
): Persistence {
  let queueTail: Promise<unknown> = Promise.resolve();
  let isPushPending = false;

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  function isDataLoaded(): boolean {
    const { isLoadingData, loadFailure } = state.getState();
    return !isLoadingData && loadFailure === null;
  }

  async function pushIfPending(): Promise<void> {
    if (!isPushPending) return;
    await homeFolders.pushFolders(state.getState().folders.map(createWidgetFolder));
    isPushPending = false;
  }

  async function commitChanges(changes: Partial<UserData>): Promise<void> {
    await writeUserData(storage, changes);
    state.setState({ ...changes, loadFailure: null });
    if (changes.folders) isPushPending = true;
    await pushIfPending().catch(reportPushFailure);
  }

  return {
    loadData: () =>
      enqueueTask(async () => {
        if (isDataLoaded()) return;
        const result = await loadUserData(storage);
        if (result.ok) {
          isPushPending = result.hasStoredFolders;
          state.setState({ ...result.data, isLoadingData: false, loadFailure: null });
        } else {
          state.setState({ isLoadingData: false, loadFailure: result.failure });
        }
      }),
    updateData: (computeChanges) =>
      enqueueTask(async () => {
        if (!isDataLoaded()) throw new Error('updateData requires loaded, readable data.');
        await commitChanges(computeChanges(state.getState()));
      }),
    replaceData: (data) => enqueueTask(() => commitChanges(data)),
    flushPendingPush: () => enqueueTask(pushIfPending),
  };
}
