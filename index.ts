/* eslint-disable @typescript-eslint/no-require-imports --
   Each root is required on its first render, so that opening a folder never evaluates the
   router, Reanimated or the editor. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { deviceServices } from '@/services/device/deviceServices';
import { createAppStore } from '@/store/createAppStore';

const rootProps = { services: deviceServices, store: createAppStore(deviceServices) };

registerRootComponent(function Main() {
  const { MainRoot }: typeof import('@/roots/MainRoot') = require('@/roots/MainRoot');
  return createElement(MainRoot, rootProps);
});

AppRegistry.registerComponent('OpenFolder', () => {
  const rootModule: typeof import('@/roots/OpenFolderRoot') = require('@/roots/OpenFolderRoot');
  return function OpenFolder({ folderId }: { folderId: string }) {
    return createElement(rootModule.OpenFolderRoot, { ...rootProps, folderId });
  };
});

AppRegistry.registerComponent('WidgetConfiguration', () => {
  const rootModule: typeof import('@/roots/WidgetConfigurationRoot') = require('@/roots/WidgetConfigurationRoot');
  return function WidgetConfiguration({ widgetId }: { widgetId: number }) {
    return createElement(rootModule.WidgetConfigurationRoot, { ...rootProps, widgetId });
  };
});
