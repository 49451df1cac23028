import { memo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple, useTheme } from 'react-native-paper';

import { AppSummary } from '@/components/AppSummary';
import { ActionRow } from '@/components/controls/ActionRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import type { IconShape } from '@/domain/style';

import { getRowActions } from './rowActions';
import { SwipeToRemove } from './SwipeToRemove';
import type { RunRowAction } from './useAppListEdits';
import type { DraftApp } from './useDraftApps';

export const DRAG_HANDLE_WIDTH = MIN_TARGET_SIZE + SPACING.lg;

interface DraftAppRowProps extends DraftApp {
  iconShape: IconShape;
  isFirst: boolean;
  isLast: boolean;
  isDragged: boolean;
  onStartDrag: () => void;
  onAction: RunRowAction;
}

export const DraftAppRow = memo(function DraftAppRow({
  appId,
  app,
  label,
  iconShape,
  isFirst,
  isLast,
  isDragged,
  onStartDrag,
  onAction,
}: DraftAppRowProps): ReactElement {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowActions = getRowActions(isFirst, isLast);
  const description = app ? undefined : 'Not installed';
  const backgroundColor = isDragged ? colors.elevation.level3 : colors.background;

  const runAction = (actionName: string): void => {
    setIsSheetOpen(false);
    const action = rowActions.find(({ name }) => name === actionName);
    if (action) onAction(action.name, appId, label);
  };

  return (
    <>
      <SwipeToRemove isEnabled={!isDragged} onRemove={() => runAction('remove')}>
        <View style={[styles.row, { backgroundColor }, isDragged && styles.draggedRow]}>
          <TouchableRipple
            role="button"
            aria-label={description ? `${label}, ${description}` : label}
            accessibilityActions={rowActions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
            onPress={() => setIsSheetOpen(true)}
            style={styles.summary}
          >
            <AppSummary app={app} label={label} description={description} iconShape={iconShape} />
          </TouchableRipple>
          <Pressable
            aria-hidden
            testID={`drag-handle-${label}`}
            onPressIn={onStartDrag}
            style={styles.handle}
          >
            <Icon source="drag-horizontal-variant" size={24} color={colors.onSurfaceVariant} />
          </Pressable>
        </View>
      </SwipeToRemove>
      {isSheetOpen && (
        <BottomSheet
          title={label}
          description={app ? undefined : 'Not installed. It returns here if you install it again.'}
          onDismiss={() => setIsSheetOpen(false)}
        >
          {rowActions.map((action) => (
            <ActionRow
              key={action.name}
              leading={action.icon}
              title={action.label}
              isDestructive={action.name === 'remove'}
              onPress={() => runAction(action.name)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  draggedRow: { borderRadius: RADIUS.card },
  summary: { flex: 1, flexDirection: 'row', paddingStart: SPACING.lg },
  handle: { width: DRAG_HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
