import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BackHeader from '../../components/BackHeader';
import EditorCanvas from '../../components/editor/EditorCanvas';
import EditorMenu from '../../components/editor/EditorMenu';
import FindBar from '../../components/editor/FindBar';
import type {FindRequest} from '../../components/editor/FindBar';
import PageStepper from '../../components/editor/PageStepper';
import SaveStatusLabel from '../../components/editor/SaveStatusLabel';
import SlowLoadNote from '../../components/editor/SlowLoadNote';
import TitleField from '../../components/editor/TitleField';
import Toolbar from '../../components/editor/Toolbar';
import EmptyState from '../../components/EmptyState';
import Typography from '../../components/Typography';
import {useEditorRemote} from '../../hooks/editor/useEditorRemote';
import {
  useEditorSession,
  useSessionField,
} from '../../hooks/editor/useEditorSession';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {KeyboardAvoidingView, dismissKeyboard} from '../../native/keyboard';
import type {ScreenProps} from '../../navigation/routes';

const styles = StyleSheet.create({fill: {flex: 1}});

const PageEditorScreen = ({navigation, route}: ScreenProps<'PageEditor'>) => {
  const {pageId, place, find, isNew} = route.params;
  const {bottom} = useSafeAreaInsets();
  const isReadOnly = useIsReadOnly();
  const session = useEditorSession(pageId, place);
  const remote = useEditorRemote(session);
  const phase = useSessionField(session, 'phase');
  const viewKey = useSessionField(session, 'viewKey');
  const [findRequest, setFindRequest] = useState<FindRequest | null>(
    find ? {query: find} : null,
  );
  const isBroken = phase === 'failed' || phase === 'missing';

  const handleStep = (nextId: string) => {
    remote.send({type: 'blur'});
    dismissKeyboard();
    navigation.replaceParams({pageId: nextId});
  };

  return (
    // The offset lets the home bar's inset slide under the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.fill}>
      <View className="flex-1 bg-surface" style={{paddingBottom: bottom}}>
        <BackHeader>
          <SaveStatusLabel session={session} />
          <PageStepper pageId={pageId} onStep={handleStep} />
          <EditorMenu
            session={session}
            remote={remote}
            onFind={() => setFindRequest({})}
          />
        </BackHeader>
        {phase === 'failed' && (
          <EmptyState
            icon="alert-circle-outline"
            title="Couldn't open this page"
            message="Nothing in it has been changed."
            action={{label: 'Retry', onPress: session.retry}}
          />
        )}
        {phase === 'missing' && (
          <EmptyState
            icon="file-question-outline"
            title="This page is gone"
            message="Go back to see the notebook's pages."
          />
        )}
        <View className={isBroken ? 'hidden' : 'flex-1'}>
          {findRequest && (
            <FindBar
              session={session}
              remote={remote}
              request={findRequest}
              onClose={() => setFindRequest(null)}
            />
          )}
          <TitleField
            session={session}
            isNew={isNew}
            onSubmit={remote.focusText}
          />
          <View className="flex-1">
            <EditorCanvas key={viewKey} session={session} remote={remote} />
            {phase === 'loading' && <SlowLoadNote />}
          </View>
          {isReadOnly ? (
            <Typography
              variant="caption"
              tone="softInk"
              className="border-t border-line px-5 py-3 text-center">
              Read-only. You can still select and copy.
            </Typography>
          ) : (
            <Toolbar remote={remote} />
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
};

export default PageEditorScreen;
