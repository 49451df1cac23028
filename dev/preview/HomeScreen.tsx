import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { WidgetSize } from '@/domain/gridLayout';
import type { WidgetBinding } from '@/domain/widgetBinding';

import type { FakeHomeFolders } from '../fakes/FakeHomeFolders';
import { SimulatedWidget } from './SimulatedWidget';

const INITIAL_WIDGET_SIZE: WidgetSize = { widthDp: 182, heightDp: 196 };
const MIN_WIDGET_SIZE = 40;

/** Outlives the home screen, which unmounts while the app is in the foreground. */
const sizesByWidgetId = new Map<number, WidgetSize>();

interface WidgetSlotProps {
  homeFolders: FakeHomeFolders;
  binding: WidgetBinding;
}

/** The launcher's frame around a widget. The browser's own corner handle resizes it. */
function WidgetSlot({ homeFolders, binding }: WidgetSlotProps): ReactElement {
  const { widgetId } = binding;
  const [size, setSize] = useState(sizesByWidgetId.get(widgetId) ?? INITIAL_WIDGET_SIZE);
  const [initialSize] = useState(size);

  return (
    <View>
      <div
        data-testid="widget"
        style={{
          position: 'relative',
          resize: 'both',
          overflow: 'hidden',
          width: initialSize.widthDp,
          height: initialSize.heightDp,
          minWidth: MIN_WIDGET_SIZE,
          minHeight: MIN_WIDGET_SIZE,
        }}
      >
        <View
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent: { layout } }) => {
            const nextSize = { widthDp: layout.width, heightDp: layout.height };
            sizesByWidgetId.set(widgetId, nextSize);
            setSize(nextSize);
          }}
        >
          <SimulatedWidget homeFolders={homeFolders} binding={binding} size={size} />
        </View>
      </div>
      <Pressable
        role="button"
        aria-label="Remove widget"
        onPress={() => homeFolders.removeWidget(widgetId)}
        style={styles.removeButton}
      >
        <Text style={styles.removeText}>×</Text>
      </Pressable>
    </View>
  );
}

interface HomeScreenProps {
  homeFolders: FakeHomeFolders;
  isCovered: boolean;
}

export function HomeScreen({ homeFolders, isCovered }: HomeScreenProps): ReactElement {
  const bindings = useStore(homeFolders.device, (device) => device.bindings);
  return (
    <div
      aria-hidden={isCovered}
      style={{
        flex: 1,
        overflow: 'auto',
        background: 'linear-gradient(150deg, #7B5BD6, #272A55 45%, #0F8A83)',
      }}
    >
      <Text style={styles.clock}>9:30</Text>
      <View style={styles.widgets}>
        {bindings.map((binding) => (
          <WidgetSlot key={binding.widgetId} homeFolders={homeFolders} binding={binding} />
        ))}
      </View>
    </div>
  );
}

const styles = StyleSheet.create({
  clock: { display: 'flex', padding: 24, color: '#FFFFFF', fontSize: 56, fontWeight: '300' },
  widgets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 16,
    paddingHorizontal: 16,
  },
  removeButton: { position: 'absolute', top: -10, right: -4 },
  removeText: { color: '#FFFFFF80', fontSize: 16 },
});
