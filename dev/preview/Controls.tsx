import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EMPTY_USER_DATA } from '@/domain/userData';
import type { AppStore } from '@/store/createAppStore';

import type { FakeServices } from '../fakes/createFakeServices';
import type { PinBehavior } from '../fakes/FakeHomeFolders';
import { parseAppTable, SAMPLE_APPS } from '../samples/sampleApps';
import { SAMPLE_FOLDERS } from '../samples/sampleFolders';
import { Checkbox, FileInput } from './inputs';

const PIN_BEHAVIORS: PinBehavior[] = ['accept', 'refuse', 'unsupported'];

interface ControlsProps {
  services: FakeServices;
  store: AppStore;
  onRestartApp: () => void;
}

export function Controls({ services, store, onRestartApp }: ControlsProps): ReactElement {
  const { homeFolders, storage, backupFiles } = services;
  const launchedKey = useStore(homeFolders.device, (device) => device.launchedKeys.at(-1));

  const pressBack = (): void => {
    const activity = homeFolders.device.getState().foregroundActivity;
    if (activity.name === 'configuration') {
      homeFolders.emitEvent('configurationBackPressed', activity.widgetId);
    } else if (activity.name === 'main' && router.canGoBack()) router.back();
    else homeFolders.startActivity({ name: 'home' });
  };
  const addWidget = (): void => {
    const widgetId = homeFolders.addWidget();
    homeFolders.startActivity({ name: 'configuration', widgetId, isNewWidget: true });
  };
  const restartWithValue = (key: string, value: string): void => {
    storage.values.set(key, value);
    onRestartApp();
  };

  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <button onClick={pressBack}>System back</button>
        <button onClick={() => homeFolders.startActivity({ name: 'home' })}>Home screen</button>
        <button onClick={() => homeFolders.startActivity({ name: 'main' })}>Open Foldlet</button>
        <button onClick={addWidget}>Add widget</button>
        <button onClick={() => homeFolders.addWidget()}>Add unconfigured widget</button>
        <button onClick={() => homeFolders.openEditor('unknown')}>Link to an unknown folder</button>
        <button onClick={onRestartApp}>Restart app</button>
        <output aria-label="Last launch" style={{ overflowWrap: 'anywhere' }}>
          {launchedKey && `Launched ${launchedKey}`}
        </output>
      </fieldset>
      <fieldset>
        <legend>Data</legend>
        <button onClick={() => store.actions.createFolders(SAMPLE_FOLDERS)}>
          Load sample folders
        </button>
        <button onClick={() => store.actions.importBackup(EMPTY_USER_DATA, 'replace')}>
          Delete all folders
        </button>
        <button onClick={() => backupFiles.setPickedText(backupFiles.lastExportedText)}>
          Pick the last export
        </button>
        <FileInput
          label="File that the picker returns"
          onSelect={async (file) => backupFiles.setPickedBytes(await file.bytes())}
        />
        <FileInput
          label="Installed apps (key and label, TSV)"
          onSelect={async (file) => homeFolders.setApps(parseAppTable(await file.text()))}
        />
      </fieldset>
      <fieldset>
        <legend>Faults</legend>
        <Checkbox
          label="Empty app list"
          onChange={(isOn) => homeFolders.setApps(isOn ? [] : SAMPLE_APPS)}
        />
        <Checkbox
          label="Docs is uninstalled"
          onChange={(isOn) =>
            homeFolders.setApps(SAMPLE_APPS.filter((app) => !isOn || app.label !== 'Docs'))
          }
        />
        <Checkbox
          label="App list loads forever"
          onChange={(isOn) => Object.assign(homeFolders, { blocksAppQueries: isOn })}
        />
        <Checkbox
          label="Launches fail"
          onChange={(isOn) => Object.assign(homeFolders, { failsLaunches: isOn })}
        />
        <Checkbox
          label="Writes fail"
          onChange={(isOn) => Object.assign(storage, { failsWrites: isOn })}
        />
        <Checkbox
          label="Reads fail"
          onChange={(isOn) => Object.assign(storage, { failsReads: isOn })}
        />
        <Checkbox
          label="Sharing is unavailable"
          onChange={(isOn) => Object.assign(backupFiles, { isSharingAvailable: !isOn })}
        />
        <label>
          Pin requests{' '}
          <select
            onChange={(event) => Object.assign(homeFolders, { pinBehavior: event.target.value })}
          >
            {PIN_BEHAVIORS.map((behavior) => (
              <option key={behavior}>{behavior}</option>
            ))}
          </select>
        </label>
        <button onClick={() => restartWithValue('folders', '[{')}>Corrupt storage</button>
        <button onClick={() => restartWithValue('schemaVersion', '99')}>Newer storage</button>
      </fieldset>
    </>
  );
}
