import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { HelperText, TextInput, useTheme } from 'react-native-paper';

import { RADIUS } from '@/constants/tokens';
import { countCodePoints, MAX_NAME_LENGTH } from '@/domain/names';

import { Dialog } from './Dialog';

interface NameDialogProps {
  title: string;
  confirmLabel: string;
  initialName: string;
  /** Receives the trimmed name, which may be empty. */
  onConfirm: (name: string) => void;
  onDismiss: () => void;
  children?: ReactNode;
}

export function NameDialog({
  title,
  confirmLabel,
  initialName,
  onConfirm,
  onDismiss,
  children,
}: NameDialogProps): ReactElement {
  const { colors } = useTheme();
  const [text, setText] = useState(initialName);
  const name = text.trim();
  const nameLength = countCodePoints(name);
  const isTooLong = nameLength > MAX_NAME_LENGTH;

  const confirmName = (): void => {
    if (!isTooLong) onConfirm(name);
  };

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      confirmButton={{ label: confirmLabel, onPress: confirmName, isDisabled: isTooLong }}
    >
      <View>
        <TextInput
          mode="outlined"
          label="Name"
          accessibilityLabel="Name"
          value={text}
          onChangeText={setText}
          onSubmitEditing={confirmName}
          error={isTooLong}
          autoFocus
          selectTextOnFocus
          outlineStyle={{ borderRadius: RADIUS.md }}
          style={{ backgroundColor: colors.elevation.level2 }}
        />
        <HelperText type={isTooLong ? 'error' : 'info'}>
          {isTooLong
            ? `Use ${MAX_NAME_LENGTH} characters or fewer`
            : `${nameLength} of ${MAX_NAME_LENGTH}`}
        </HelperText>
      </View>
      {children}
    </Dialog>
  );
}
