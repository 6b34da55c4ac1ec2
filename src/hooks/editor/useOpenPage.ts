import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {StackRoutes} from '../../navigation/routes';
import {useSession} from './useDrafts';

/** Goes to a page's editor. The page is read while its screen is still being drawn. */
export const useOpenPage = () => {
  const navigation = useNavigation();
  const session = useSession();
  return useCallback(
    (params: StackRoutes['PageEditor']) => {
      session.open(params.pageId, params.place);
      navigation.navigate('PageEditor', params);
    },
    [navigation, session],
  );
};
