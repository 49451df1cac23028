import { createStore } from 'zustand/vanilla';

import type { AppEntry } from '@/domain/apps';
import type { WidgetBinding } from '@/domain/widgetBinding';
import type { WidgetFolder } from '@/domain/widgetFolder';
import type { HomeFolders, HomeFoldersEvents, PinRequestResult } from '@/services/HomeFolders';

export type Activity =
  | { name: 'home' }
  | { name: 'main'; editorFolderId?: string }
  | { name: 'openFolder'; folderId: string }
  | { name: 'configuration'; widgetId: number; isNewWidget: boolean };

export interface FakeDeviceState {
  apps: AppEntry[];
  pushedFolders: WidgetFolder[];
  bindings: WidgetBinding[];
  launchedKeys: string[];
  foregroundActivity: Activity;
}

/** What the launcher does with a pin request. `refuse` also stands for a lost callback. */
export type PinBehavior = 'accept' | 'refuse' | 'unsupported';

type EventName = keyof HomeFoldersEvents;
type Listener = (event: { widgetId: number }) => void;

/** The native module and the phone around it, in memory. */
export class FakeHomeFolders implements HomeFolders {
  readonly device = createStore<FakeDeviceState>(() => ({
    apps: [],
    pushedFolders: [],
    bindings: [],
    launchedKeys: [],
    foregroundActivity: { name: 'main' },
  }));
  readonly pinRequests: string[] = [];
  pinBehavior: PinBehavior = 'accept';
  /** Leaves `listLaunchableApps` pending, to show loading states. */
  blocksAppQueries = false;
  failsLaunches = false;
  failsPushes = false;
  appQueryCount = 0;
  pushCount = 0;

  private readonly knownLabels = new Map<string, string>();
  private readonly subscriptions = new Set<{ eventName: EventName; listener: Listener }>();
  private nextWidgetId = 1;

  constructor(apps: AppEntry[]) {
    this.device.setState({ apps });
  }

  async listLaunchableApps(): Promise<AppEntry[]> {
    this.appQueryCount += 1;
    if (this.blocksAppQueries) return new Promise(() => {});
    const { apps } = this.device.getState();
    for (const app of apps) this.knownLabels.set(app.key, app.label);
    return apps;
  }

  async getLastKnownLabels(appIds: string[]): Promise<Record<string, string>> {
    return Object.fromEntries([...this.knownLabels].filter(([key]) => appIds.includes(key)));
  }

  async launch(key: string): Promise<void> {
    const { apps, launchedKeys } = this.device.getState();
    if (this.failsLaunches || !apps.some((app) => app.key === key)) {
      throw new Error(`launch failed for key "${key}".`);
    }
    this.device.setState({ launchedKeys: [...launchedKeys, key] });
  }

  async pushFolders(folders: WidgetFolder[]): Promise<void> {
    if (this.failsPushes) throw new Error('pushFolders failed: failsPushes is true.');
    this.pushCount += 1;
    this.device.setState({ pushedFolders: folders });
    for (const { widgetId, folderId } of this.device.getState().bindings) {
      if (folderId !== null && !this.hasFolder(folderId)) {
        this.setBinding({ widgetId, folderId: null, state: 'orphaned' });
      }
    }
  }

  async requestPin(folderId: string): Promise<PinRequestResult> {
    this.pinRequests.push(folderId);
    if (this.pinBehavior === 'unsupported') return 'unsupported';
    if (this.pinBehavior === 'accept') {
      this.setBinding({ widgetId: this.addWidget(), folderId, state: 'bound' });
    }
    return 'requested';
  }

  async listBindings(): Promise<WidgetBinding[]> {
    return this.device.getState().bindings;
  }

  async bindWidget(widgetId: number, folderId: string): Promise<void> {
    if (!this.hasFolder(folderId)) throw new Error(`folderId "${folderId}" has not been pushed.`);
    this.setBinding({ widgetId, folderId, state: 'bound' });
    this.startActivity({ name: 'home' });
  }

  async cancelConfiguration(widgetId: number): Promise<void> {
    const activity = this.device.getState().foregroundActivity;
    if (activity.name === 'configuration' && activity.isNewWidget) this.removeWidget(widgetId);
    this.startActivity({ name: 'home' });
  }

  async closeOpenFolder(): Promise<void> {
    if (this.device.getState().foregroundActivity.name !== 'openFolder') return;
    this.startActivity({ name: 'home' });
  }

  async openEditor(folderId: string): Promise<void> {
    this.startActivity({ name: 'main', editorFolderId: folderId });
  }

  addListener(eventName: EventName, listener: Listener): { remove(): void } {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  // The methods below simulate the system, the launcher and the user.

  setApps(apps: AppEntry[]): void {
    this.device.setState({ apps });
    this.emitEvent('appsChanged');
  }

  /** Adds an unconfigured widget to the home screen and returns its id. */
  addWidget(): number {
    const widgetId = this.nextWidgetId++;
    this.setBinding({ widgetId, folderId: null, state: 'unconfigured' });
    return widgetId;
  }

  removeWidget(widgetId: number): void {
    this.device.setState(({ bindings }) => ({
      bindings: bindings.filter((binding) => binding.widgetId !== widgetId),
    }));
    this.emitEvent('widgetDeleted', widgetId);
    this.emitEvent('bindingsChanged');
  }

  startActivity(activity: Activity): void {
    this.device.setState({ foregroundActivity: activity });
    if (activity.name === 'configuration') this.emitEvent('widgetConfigure', activity.widgetId);
  }

  emitEvent(eventName: EventName, widgetId = 0): void {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener({ widgetId });
    }
  }

  private hasFolder(folderId: string): boolean {
    return this.device.getState().pushedFolders.some((folder) => folder.id === folderId);
  }

  private setBinding(binding: WidgetBinding): void {
    const bindingsById = new Map(
      [...this.device.getState().bindings, binding].map((entry) => [entry.widgetId, entry]),
    );
    this.device.setState({ bindings: [...bindingsById.values()] });
    this.emitEvent('bindingsChanged');
  }
}
