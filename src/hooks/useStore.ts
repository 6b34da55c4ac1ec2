import {useDispatch, useSelector} from 'react-redux';
import type {Store, StoreState} from '../store/createStore';

export const useStoreDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useStoreSelector = useSelector.withTypes<StoreState>();

export const useIsReadOnly = () =>
  useStoreSelector(state => state.access.status === 'expired');
