import type {ReactNode} from 'react';
import {Provider} from 'react-redux';
import {useDraftWatch} from '../hooks/editor/useDrafts';
import {useAccessWatch} from '../hooks/useAccessWatch';
import {useClockWatch} from '../hooks/useClockWatch';
import {useStoreSelector} from '../hooks/useStore';
import type {Store} from '../store/createStore';
import ErrorGuard from './ErrorGuard';
import {OverlayHost} from './Overlay';
import PaletteProvider from './PaletteProvider';

interface StoreProvidersProps {
  store: Store;
  children: ReactNode;
}

const Surroundings = ({children}: Pick<StoreProvidersProps, 'children'>) => {
  const preference = useStoreSelector(state => state.theme);
  useClockWatch();
  useAccessWatch();
  useDraftWatch();
  return (
    <PaletteProvider preference={preference}>
      <ErrorGuard around="app">
        <OverlayHost>{children}</OverlayHost>
      </ErrorGuard>
    </PaletteProvider>
  );
};

/** All that a screen counts on once the database is open. */
const StoreProviders = ({store, children}: StoreProvidersProps) => (
  <Provider store={store}>
    <Surroundings>{children}</Surroundings>
  </Provider>
);

export default StoreProviders;
