import {useStoreSelector} from './useStore';

export const useIsReadOnly = () =>
  useStoreSelector(state => state.access.status === 'expired');
