import { useState, type ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { playDragHaptic, playSelectionHaptic } from '@/components/haptics';
import { SPACING } from '@/constants/tokens';
import { moveAppId } from '@/domain/appOrder';
import { countVisibleApps } from '@/domain/gridLayout';

import { useDraft, useDraftActions } from '../../draft/useDraft';
import { DRAG_HANDLE_WIDTH, DraftAppRow } from './DraftAppRow';
import { OverflowDivider } from './OverflowDivider';
import type { RunRowAction } from './useAppListEdits';
import type { DraftApp } from './useDraftApps';

/** Stiffer than the library's default, because the next drag waits until this spring settles. */
const DROP_SPRING = { damping: 40, stiffness: 600, mass: 0.5, energyThreshold: 1e-3 };

/** Drags start only on the handles, which leaves the rest of a row to the swipe and the scroll. */
const DRAG_AREA = I18nManager.isRTL
  ? { left: 0, width: DRAG_HANDLE_WIDTH }
  : { right: 0, width: DRAG_HANDLE_WIDTH };

/** Below the scroll view's touch slop, which would otherwise cancel a fast drag. */
const DRAG_ACTIVATION_DISTANCE = 2;

interface Drag {
  /** The rows when the drag began. */
  apps: DraftApp[];
  appId: string | undefined;
}

/** False once another edit has changed the draft, as after a drag that the system cancelled. */
function isDragCurrent(drag: Drag, apps: DraftApp[]): boolean {
  const joinOtherIds = (rows: DraftApp[]): string =>
    rows.flatMap(({ appId }) => (appId === drag.appId ? [] : [appId])).join(' ');
  return drag.apps.length === apps.length && joinOtherIds(drag.apps) === joinOtherIds(apps);
}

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
  const [lastDrag, setLastDrag] = useState<Drag | null>(null);
  const drag = lastDrag && isDragCurrent(lastDrag, apps) ? lastDrag : null;

  const listedApps = drag?.apps ?? apps;
  const installedApps = listedApps.filter(({ app }) => app !== null);
  const overflowApps = installedApps.slice(countVisibleApps(cellCount, installedApps.length));

  const moveApp = (appId: string | undefined, index: number): void => {
    if (appId !== undefined) updateAppIds((appIds) => moveAppId(appIds, appId, index));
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
        setLastDrag({ apps, appId: apps[startIndex]?.appId });
      }}
      onPlaceholderIndexChange={(index) => {
        playSelectionHaptic();
        moveApp(drag?.appId, index);
      }}
      onDragEnd={({ from, to }) => {
        moveApp(listedApps[from]?.appId, to);
        setLastDrag(null);
      }}
      dragHitSlop={DRAG_AREA}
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
