import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BOTTOM_BAR_HEIGHT,
  MAX_CONTENT_WIDTH,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '@/constants/tokens';

const DURATION_MS = 6000;

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress?: () => void };
  /** Keeps the snackbar until its action is pressed or another snackbar replaces it. */
  isPersistent?: boolean;
}

/** Replaces the current snackbar, and returns a function that dismisses the new one. */
type ShowSnackbar = (content: SnackbarContent) => () => void;

type LayerKind = 'screen' | 'screenWithBottomBar' | 'modal';

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
const SnackbarHeightContext = createContext(0);
const RegisterLayerContext = createContext<((kind: LayerKind) => () => void) | null>(null);

let nextSnackbarId = 1;

/**
 * Hosts what lies over a screen. It shows one snackbar at a time, above any bottom bar. While a
 * modal is open, the snackbar moves to the top and the screen is hidden from screen readers.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState<(SnackbarContent & { id: number }) | null>(null);
  const [height, setHeight] = useState(0);
  const [layers, setLayers] = useState<{ kind: LayerKind }[]>([]);
  const insets = useSafeAreaInsets();

  const dismissSnackbar = useCallback((id: number) => {
    setSnackbar((current) => (current?.id === id ? null : current));
  }, []);
  const showSnackbar: ShowSnackbar = useCallback(
    (content) => {
      const id = nextSnackbarId++;
      setSnackbar({ ...content, id });
      return () => dismissSnackbar(id);
    },
    [dismissSnackbar],
  );
  const registerLayer = useCallback((kind: LayerKind) => {
    const layer = { kind };
    if (kind === 'modal') setSnackbar(null);
    setLayers((current) => [...current, layer]);
    return () => setLayers((current) => current.filter((other) => other !== layer));
  }, []);

  const hasModal = layers.some(({ kind }) => kind === 'modal');
  const bottom = layers.at(-1)?.kind === 'screenWithBottomBar' ? BOTTOM_BAR_HEIGHT : SPACING.sm;
  const position = hasModal ? { top: insets.top, bottom: 'auto' as const } : { bottom };

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SnackbarHeightContext value={snackbar && !hasModal ? height + SPACING.sm : 0}>
        <RegisterLayerContext value={registerLayer}>
          <Portal.Host>
            {/* Never flattened, so that toggling aria-hidden does not reparent the screens. */}
            <View collapsable={false} aria-hidden={hasModal} style={styles.content}>
              {children}
            </View>
          </Portal.Host>
        </RegisterLayerContext>
      </SnackbarHeightContext>
      {snackbar && (
        <Snackbar
          key={snackbar.id}
          visible
          duration={snackbar.isPersistent ? Infinity : DURATION_MS}
          action={snackbar.action && { ...snackbar.action, contentStyle: styles.action }}
          onDismiss={() => dismissSnackbar(snackbar.id)}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          wrapperStyle={[styles.wrapper, position]}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </ShowSnackbarContext>
  );
}

export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(ShowSnackbarContext);
  if (!showSnackbar) throw new Error('useShowSnackbar requires an OverlayHost.');
  return showSnackbar;
}

/** Tells the host about the calling screen or modal while it is mounted. The newest is on top. */
export function useLayerRegistration(kind: LayerKind): void {
  const registerLayer = useContext(RegisterLayerContext);
  useEffect(() => registerLayer?.(kind), [kind, registerLayer]);
}

/** Returns the height that a floating button must clear; 0 without a snackbar. */
export function useSnackbarHeight(): number {
  return useContext(SnackbarHeightContext);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  wrapper: {
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.md },
  action: { minHeight: MIN_TARGET_SIZE },
});
