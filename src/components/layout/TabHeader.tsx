import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '@/constants/tokens';

import { IconAction } from '../controls/IconAction';
import { SecondaryText } from '../SecondaryText';

interface TabHeaderProps {
  title: string;
  summary: string;
  onOpenSettings: () => void;
}

export function TabHeader({ title, summary, onOpenSettings }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text variant="headlineLarge" role="heading" style={styles.title}>
          {title}
        </Text>
        <SecondaryText>{summary}</SecondaryText>
      </View>
      <IconAction icon="cog-outline" label="Settings" onPress={onOpenSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg + SPACING.xs,
    paddingEnd: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
  texts: { flex: 1 },
  title: { fontWeight: '700' },
});
