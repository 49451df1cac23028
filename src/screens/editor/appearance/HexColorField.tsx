import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HelperText, TextInput, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '@/constants/tokens';

import { useDraft, useDraftActions } from '../../draft/useDraft';

const SAMPLE_SIZE = 24;

export function HexColorField(): ReactElement {
  const { colors } = useTheme();
  const bgColor = useDraft((draft) => draft.content.styleJson.bgColor);
  const invalidColorText = useDraft((draft) => draft.invalidColorText);
  const { setColorText } = useDraftActions();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = invalidColorText !== null && !isFocused;

  return (
    <View>
      <TextInput
        mode="outlined"
        label="Hex color"
        accessibilityLabel="Hex color"
        value={invalidColorText ?? bgColor}
        onChangeText={setColorText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        error={hasError}
        autoCapitalize="characters"
        autoCorrect={false}
        outlineStyle={styles.outline}
      />
      <View
        style={[styles.sample, { backgroundColor: bgColor, borderColor: colors.outlineVariant }]}
      />
      {invalidColorText !== null && (
        <HelperText type={hasError ? 'error' : 'info'}>Use six hex digits, like #204060</HelperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.md },
  sample: {
    position: 'absolute',
    top: 22,
    end: SPACING.lg,
    width: SAMPLE_SIZE,
    height: SAMPLE_SIZE,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
    pointerEvents: 'none',
  },
});
