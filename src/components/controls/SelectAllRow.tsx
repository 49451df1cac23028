import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { SecondaryText } from '../SecondaryText';
import { PillButton } from './PillButton';

interface SelectAllRowProps {
  summary: string;
  isAllSelected: boolean;
  isDisabled?: boolean;
  onChange: (isAllSelected: boolean) => void;
}

export function SelectAllRow({
  summary,
  isAllSelected,
  isDisabled,
  onChange,
}: SelectAllRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <SecondaryText style={styles.summary}>{summary}</SecondaryText>
      <PillButton
        variant="text"
        label={isAllSelected ? 'Deselect all' : 'Select all'}
        isDisabled={isDisabled}
        onPress={() => onChange(!isAllSelected)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg },
  summary: { flex: 1 },
});
