import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '@/constants/tokens';

import { IconAction } from '../controls/IconAction';
import { SecondaryText } from '../SecondaryText';
import { useIsShortWindow } from './useIsShortWindow';

interface TabHeaderProps {
  title: string;
  summary: string;
  onOpenSettings: () => void;
}

export function TabHeader({ title, summary, onOpenSettings }: TabHeaderProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.header, isShortWindow && styles.compactHeader]}>
      <View style={styles.texts}>
        <Text
          variant={isShortWindow ? 'titleLarge' : 'headlineLarge'}
          role="heading"
          style={styles.title}
        >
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
  compactHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  texts: { flex: 1 },
  title: { fontWeight: '700' },
});
