import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Modal, StyleSheet, View as NativeView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import { space } from '@/theme/tokens';
import { EnterTransition } from './EnterTransition';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  placement: 'flex-end' | 'center';
  onClose(): void;
  children: ReactNode;
}

/** Adds or updates the layer with `layerId` in the enclosing modal; null removes it. */
type SetLayer = (layerId: string, layer: OverlayProps | null) => void;

const LayerContext = createContext<SetLayer | null>(null);

function Layer({ placement, onClose, isCovered, children }: OverlayProps & { isCovered: boolean }) {
  const insets = useSafeAreaInsets();
  return (
    <NativeView aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
      <EnterTransition style={StyleSheet.absoluteFill}>
        <View aria-hidden flex={1} backgroundColor="$scrim" onPress={() => onClose()} />
      </EnterTransition>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, { justifyContent: placement, marginTop: insets.top + space.xl }]}
      >
        <EnterTransition offsetY={space.xxl} style={styles.content}>
          {children}
        </EnterTransition>
      </KeyboardAvoidingView>
    </NativeView>
  );
}

function ModalOverlay(props: OverlayProps) {
  const [nestedLayers, setNestedLayers] = useState<ReadonlyMap<string, OverlayProps>>(new Map());
  const setLayer = useCallback<SetLayer>((layerId, layer) => {
    setNestedLayers((previousLayers) => {
      const layers = new Map(previousLayers);
      if (layer) layers.set(layerId, layer);
      else layers.delete(layerId);
      return layers;
    });
  }, []);
  const topLayer = [...nestedLayers.values()].at(-1) ?? props;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={topLayer.label}
      onRequestClose={topLayer.onClose}
    >
      <LayerContext value={setLayer}>
        <Layer {...props} isCovered={props !== topLayer} />
        {[...nestedLayers].map(([layerId, layer]) => (
          <Layer key={layerId} {...layer} isCovered={layer !== topLayer} />
        ))}
      </LayerContext>
      <ToastHost edge="top" />
    </Modal>
  );
}

function NestedOverlay({ layer, setLayer }: { layer: OverlayProps; setLayer: SetLayer }) {
  const layerId = useId();
  useLayoutEffect(() => setLayer(layerId, layer), [setLayer, layerId, layer]);
  useLayoutEffect(() => () => setLayer(layerId, null), [setLayer, layerId]);
  return null;
}

/**
 * The base of sheets and dialogs, shown for as long as it is mounted. An overlay that opens above
 * another must be rendered inside it. It then becomes a layer of the same native modal, because
 * iOS can leave the lower of two modals on screen when both close at once.
 */
export function Overlay(props: OverlayProps) {
  const setLayer = use(LayerContext);
  return setLayer ? (
    <NestedOverlay layer={props} setLayer={setLayer} />
  ) : (
    <ModalOverlay {...props} />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  content: { flexShrink: 1 },
});
