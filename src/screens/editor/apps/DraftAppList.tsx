import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { playDragHaptic, playSelectionHaptic } from '@/components/haptics';
import { SPACING } from '@/constants/tokens';
import { moveAppId } from '@/domain/appOrder';
import { countVisibleApps } from '@/domain/gridLayout';

import { useDraft, useDraftActions } from '../../draft/useDraft';
import { DraftAppRow } from './DraftAppRow';
import { OverflowDivider } from './OverflowDivider';
import type { RunRowAction } from './useAppListEdits';
import type { DraftApp } from './useDraftApps';

/** Settles in about 220 ms; the library's default spring takes about 800 ms. */
const DROP_SPRING = { damping: 40, stiffness: 600, mass: 0.5, energyThreshold: 1e-3 };

/** Vertical travel before a drag activates, which leaves horizontal movement to the swipe. */
const DRAG_ACTIVATION_DISTANCE = 10;

interface DraftAppListProps {
  apps: DraftApp[];
  onRowAction: RunRowAction;
}

/**
 * The list reports a drop only when its spring has settled, which is too late for a quick Save. So
 * the draft follows the dragged row at once, while the list keeps the order from the drag's start.
 */
export function DraftAppList({ apps, onRowAction }: DraftAppListProps): ReactElement {
  const iconShape = useDraft(({ content }) => content.styleJson.iconShape);
  const cellCount = useDraft(({ content }) => content.styleJson.columns * content.styleJson.rows);
  const { updateAppIds } = useDraftActions();
  const [drag, setDrag] = useState<{ apps: DraftApp[]; startIndex: number } | null>(null);

  const listedApps = drag?.apps ?? apps;
  const installedApps = listedApps.filter(({ app }) => app !== null);
  const overflowApps = installedApps.slice(countVisibleApps(cellCount, installedApps.length));

  const moveApp = (fromIndex: number, toIndex: number): void => {
    const movedApp = listedApps[fromIndex];
    if (movedApp) updateAppIds((appIds) => moveAppId(appIds, movedApp.appId, toIndex));
  };

  const renderRow = ({
    item,
    drag: startDrag,
    isActive,
  }: RenderItemParams<DraftApp>): ReactElement => (
    <View>
      {item === overflowApps[0] && (
        <OverflowDivider overflowCount={overflowApps.length} isHidden={drag !== null} />
      )}
      <DraftAppRow
        {...item}
        iconShape={iconShape}
        isFirst={item === listedApps[0]}
        isLast={item === listedApps[listedApps.length - 1]}
        isDragged={isActive}
        onStartDrag={startDrag}
        onAction={onRowAction}
      />
    </View>
  );

  return (
    <DraggableFlatList
      testID="draft-app-list"
      data={listedApps}
      keyExtractor={({ appId }) => appId}
      renderItem={renderRow}
      onDragBegin={(startIndex) => {
        playDragHaptic();
        setDrag({ apps, startIndex });
      }}
      onPlaceholderIndexChange={(index) => {
        playSelectionHaptic();
        if (drag) moveApp(drag.startIndex, index);
      }}
      onDragEnd={({ from, to }) => {
        moveApp(from, to);
        setDrag(null);
      }}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING}
      windowSize={7}
      containerStyle={styles.container}
      style={styles.container}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: SPACING.lg },
});
