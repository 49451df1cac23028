import { useNavigationContainerRef } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { pushEditor } from '@/navigation/editorLinks';
import { MainRoot } from '@/roots/MainRoot';
import { OpenFolderRoot } from '@/roots/OpenFolderRoot';
import { WidgetConfigurationRoot } from '@/roots/WidgetConfigurationRoot';
import { createAppStore } from '@/store/createAppStore';

import { createFakeServices } from '../fakes/createFakeServices';
import { SAMPLE_APPS } from '../samples/sampleApps';
import { Controls } from './Controls';
import { HomeScreen } from './HomeScreen';
import { CONTROLS_ELEMENT_ID } from './HostPage';

/** Hands the fakes to the real roots, and shows whichever activity is in the foreground. */
export function Phone(): ReactElement {
  const [services] = useState(() => createFakeServices(SAMPLE_APPS));
  const [{ store, processId }, setProcess] = useState(() => ({
    store: createAppStore(services),
    processId: 1,
  }));
  const activity = useStore(services.homeFolders.device, (device) => device.foregroundActivity);
  const controlsElement = window.parent.document.getElementById(CONTROLS_ELEMENT_ID);
  const navigationRef = useNavigationContainerRef();
  const rootProps = { services, store };

  useEffect(() => {
    if (activity.name === 'main' && activity.editorFolderId !== undefined) {
      pushEditor(navigationRef, activity.editorFolderId);
    }
  }, [activity, navigationRef]);

  const restartApp = (): void =>
    setProcess({ store: createAppStore(services), processId: processId + 1 });

  return (
    <>
      {/* A phone draws no focus ring around a text field. */}
      <style>{'input { outline: none }'}</style>
      <View key={processId} style={styles.screen}>
        {/* As on a phone, the main activity stays alive behind the home screen. */}
        <View style={[styles.screen, activity.name !== 'main' && styles.hidden]}>
          <MainRoot {...rootProps} />
        </View>
        {(activity.name === 'home' || activity.name === 'openFolder') && (
          <HomeScreen homeFolders={services.homeFolders} isCovered={activity.name !== 'home'} />
        )}
        {activity.name === 'openFolder' && (
          <View style={StyleSheet.absoluteFill}>
            <OpenFolderRoot {...rootProps} folderId={activity.folderId} />
          </View>
        )}
        {activity.name === 'configuration' && (
          <WidgetConfigurationRoot {...rootProps} widgetId={activity.widgetId} />
        )}
      </View>
      {controlsElement &&
        createPortal(<Controls {...rootProps} onRestartApp={restartApp} />, controlsElement)}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
});
