import homeFoldersModule from '../../../modules/home-folders';
import type { HomeFolders } from '../HomeFolders';

export const deviceHomeFolders: HomeFolders = {
  listLaunchableApps: () => homeFoldersModule.listLaunchableApps(),
  getLastKnownLabels: (appIds) => homeFoldersModule.getLastKnownLabels(appIds),
  launch: (key) => homeFoldersModule.launch(key),
  pushFolders: (folders) => homeFoldersModule.pushFolders(JSON.stringify(folders)),
  requestPin: (folderId) => homeFoldersModule.requestPin(folderId),
  listBindings: () => homeFoldersModule.listBindings(),
  bindWidget: (widgetId, folderId) => homeFoldersModule.bindWidget(widgetId, folderId),
  cancelConfiguration: (widgetId) => homeFoldersModule.cancelConfiguration(widgetId),
  closeOpenFolder: () => homeFoldersModule.closeOpenFolder(),
  openEditor: (folderId) => homeFoldersModule.openEditor(folderId),
  addListener: (eventName, listener) => homeFoldersModule.addListener(eventName, listener),
};
