import type { AppEntry } from '@/domain/apps';
import type { WidgetBinding } from '@/domain/widgetBinding';
import type { WidgetFolder } from '@/domain/widgetFolder';

export type HomeFoldersEvents = {
  /** A package was installed, updated, disabled or removed, or the locale changed. */
  appsChanged: () => void;
  /** The result of `listBindings` changed. */
  bindingsChanged: () => void;
  /** A configuration activity opened. On a cold start only its launch props report this. */
  widgetConfigure: (event: { widgetId: number }) => void;
  widgetDeleted: (event: { widgetId: number }) => void;
  /** The system back action was used in the configuration activity of `widgetId`. */
  configurationBackPressed: (event: { widgetId: number }) => void;
};

/** `requested` means only that the launcher supports pinning; the user may still decline. */
export type PinRequestResult = 'requested' | 'unsupported';

/** Installed apps, widgets, and the two activities that open over the home screen. */
export interface HomeFolders {
  /** Lists launcher activities except our own, unsorted. Empty when apps are invisible to us. */
  listLaunchableApps(): Promise<AppEntry[]>;
  /** Maps each of `appIds` that was ever listed on this device to its most recent label. */
  getLastKnownLabels(appIds: string[]): Promise<Record<string, string>>;
  /** Rejects when the activity cannot be started. */
  launch(key: string): Promise<void>;
  /** Stores the complete folder list, orphans widgets whose folder is absent, and redraws. */
  pushFolders(folders: WidgetFolder[]): Promise<void>;
  requestPin(folderId: string): Promise<PinRequestResult>;
  listBindings(): Promise<WidgetBinding[]>;
  /**
   * Binds and draws the widget, then finishes its configuration activity with `RESULT_OK`.
   * Rejects when `folderId` has not been pushed.
   */
  bindWidget(widgetId: number, folderId: string): Promise<void>;
  /** Finishes the configuration activity with `RESULT_CANCELED`. An existing binding stays. */
  cancelConfiguration(widgetId: number): Promise<void>;
  closeOpenFolder(): Promise<void>;
  /** Opens the main app at the editor of `folderId`. */
  openEditor(folderId: string): Promise<void>;
  addListener<EventName extends keyof HomeFoldersEvents>(
    eventName: EventName,
    listener: HomeFoldersEvents[EventName],
  ): { remove(): void };
}
