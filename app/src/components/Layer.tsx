import { createContext, useContext, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { layout } from '@/styles/layout';
import { useDoubleTapGuard } from './DoubleTapGuard';

interface LayerProps {
  /** While true, screen readers skip all that lies beneath. */
  modal?: boolean;
  children: ReactNode;
}

function createLayers() {
  const store = createStore<Record<string, LayerProps>>(() => ({}));
  return {
    store,
    toastClearance: createStore(() => 0),
    show: (id: string, layer: LayerProps) => store.setState({ [id]: layer }),
    remove: (id: string) => store.setState(({ [id]: removed, ...others }) => others, true),
  };
}

const LayersContext = createContext(createLayers());
export const useLayers = () => useContext(LayersContext);
export const useIsCovered = () =>
  useStore(useLayers().store, (layers) => Object.values(layers).some(({ modal }) => modal));

function Stack({ children }: { children: ReactNode }) {
  const layers = Object.entries(useStore(useLayers().store));
  const topModal = layers.findLastIndex(([, { modal }]) => modal);
  useDoubleTapGuard(layers[topModal]?.[0]);
  return (
    <>
      <View aria-hidden={topModal >= 0} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {layers.map(([id, layer], index) => (
        <View
          key={id}
          aria-hidden={index < topModal}
          collapsable={false}
          style={[layout.cover, layout.passThrough]}
        >
          {layer.children}
        </View>
      ))}
    </>
  );
}

/**
 * Each page has its own host for sheets and dialogs. Native modals would not do: iOS shows one at
 * a time, and nothing at the app's root can appear above a presented page.
 */
export function LayerHost({ children, above }: { children: ReactNode; above?: ReactNode }) {
  const [layers] = useState(createLayers);
  return (
    <LayersContext value={layers}>
      <Stack>{children}</Stack>
      {above}
    </LayersContext>
  );
}

/** Draws over the whole page, tab bar included. A context provided inside the page does not follow. */
export function Layer({ modal = true, children }: LayerProps) {
  const { show, remove } = useLayers();
  const id = useId();
  useLayoutEffect(() => show(id, { modal, children }), [children, id, modal, show]);
  useLayoutEffect(() => () => remove(id), [id, remove]);
  return null;
}
