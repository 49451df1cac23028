import { screen, within } from '@testing-library/react-native';

import { AppIcon } from '@/components/widget/AppIcon';

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const getHeading = (name) => screen.getByRole('heading', { name });
export const queryHeading = (name) => screen.queryByRole('heading', { name });

const getLabel = (element) => element.props['aria-label'] ?? element.props.accessibilityLabel;

export const listLabels = (role, container = screen) =>
  container.queryAllByRole(role).map(getLabel);

export const listDraftRows = () =>
  listLabels('button', within(screen.getByTestId('draft-app-list')));

export const getPreview = () => screen.getByLabelText(/^Preview of /);

/** Pictures of folders are hidden from screen readers. */
export const queryPreviewText = (text) =>
  within(getPreview()).queryByText(text, { includeHiddenElements: true });

export const findIcons = (element) => element.findAllByType(AppIcon.type);

/** Returns the labels of the apps whose icons `element` draws, in order. */
export const listIconLabels = (element = screen.UNSAFE_root) =>
  findIcons(element).map((icon) => icon.props.app?.label);
