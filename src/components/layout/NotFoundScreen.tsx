import type { ReactElement } from 'react';

import { PillButton } from '../controls/PillButton';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface NotFoundScreenProps {
  subject: 'Folder' | 'Template' | 'Page';
  onClose: () => void;
}

export function NotFoundScreen({ subject, onClose }: NotFoundScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        graphic="folder-question-outline"
        title={`${subject} not found`}
        message="It may have been deleted, or the link may be out of date."
      >
        <PillButton label="Go back" onPress={onClose} />
      </EmptyState>
    </Screen>
  );
}
