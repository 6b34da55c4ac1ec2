import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BackHeader from '../../components/BackHeader';
import Button from '../../components/Button';
import PageReader from '../../components/editor/PageReader';
import EmptyState from '../../components/EmptyState';
import ReadState from '../../components/ReadState';
import Typography from '../../components/Typography';
import {useFormatWhen} from '../../hooks/useFormatWhen';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import {useStoreDispatch} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {
  useRestoreVersionMutation,
  useVersionQuery,
  useVersionsQuery,
} from '../../store/pagesApi';
import {showToast} from '../../store/toastsSlice';

const PageVersionScreen = ({navigation, route}: ScreenProps<'PageVersion'>) => {
  const formatWhen = useFormatWhen();
  const {pageId, versionId} = route.params;
  const dispatch = useStoreDispatch();
  const {bottom} = useSafeAreaInsets();
  const isReadOnly = useIsReadOnly();
  const query = useVersionQuery({pageId, versionId});
  const listed = useVersionsQuery(pageId).data?.find(
    ({id}) => id === versionId,
  );
  const [restore] = useRestoreVersionMutation();

  const handleRestore = useSingleFlight(async () => {
    const {error} = await restore({pageId, versionId});
    if (!error) {
      dispatch(showToast({message: 'Version restored.'}));
      navigation.goBack();
    }
  });

  return (
    <View className="flex-1 bg-surface" style={{paddingBottom: bottom}}>
      <BackHeader title={listed && formatWhen(listed.createdAt)} />
      <ReadState query={query}>
        {version =>
          version ? (
            <PageReader {...version} />
          ) : (
            <EmptyState
              icon="history"
              title="This version is gone"
              message="Newer ones have taken its place. Go back to choose another."
            />
          )
        }
      </ReadState>
      {query.data && !isReadOnly && (
        <View className="gap-2 border-t border-line px-5 py-3">
          <Typography variant="caption" tone="softInk" className="text-center">
            The page as it is now will be kept as a version.
          </Typography>
          <Button label="Restore this version" onPress={handleRestore} />
        </View>
      )}
    </View>
  );
};

export default PageVersionScreen;
