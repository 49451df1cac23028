import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { NameDialog } from '@/components/overlays/NameDialog';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/tokens';

import { useDraftActions, useDraftName } from '../draft/useDraft';

export function NameButton(): ReactElement {
  const { colors } = useTheme();
  const name = useDraftName();
  const { updateContent } = useDraftActions();
  const [isRenaming, setIsRenaming] = useState(false);

  const renameDraft = (nextName: string): void => {
    updateContent({ name: nextName });
    setIsRenaming(false);
  };

  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`Rename ${name}`}
        onPress={() => setIsRenaming(true)}
        style={styles.button}
      >
        <View style={styles.content}>
          <Text variant="titleLarge" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Icon source="pencil-outline" size={18} color={colors.onSurfaceVariant} />
        </View>
      </TouchableRipple>
      {isRenaming && (
        <NameDialog
          title="Folder name"
          confirmLabel="Rename"
          initialName={name}
          onConfirm={renameDraft}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', borderRadius: RADIUS.md },
  content: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
