import {useState} from 'react';
import {StyleSheet} from 'react-native';
import BackHeader from '../../components/BackHeader';
import IconButton from '../../components/IconButton';
import ChecklistBody from '../../components/lists/ChecklistBody';
import ChecklistMenu from '../../components/lists/ChecklistMenu';
import type {ChecklistStep} from '../../components/lists/ChecklistMenu';
import ReadState from '../../components/ReadState';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {useStoreDispatch} from '../../hooks/useStore';
import {KeyboardAvoidingView, dismissKeyboard} from '../../native/keyboard';
import type {ScreenProps} from '../../navigation/routes';
import {clearDoneWithUndo, uncheckAllItems} from '../../store/checklistEdits';
import {
  useChecklistItemsQuery,
  useChecklistsQuery,
} from '../../store/checklistsApi';

const styles = StyleSheet.create({fill: {flex: 1}});

const ChecklistScreen = ({navigation, route}: ScreenProps<'Checklist'>) => {
  const {checklistId} = route.params;
  const dispatch = useStoreDispatch();
  const isReadOnly = useIsReadOnly();
  const checklist = useChecklistsQuery().data?.find(
    ({id}) => id === checklistId,
  );
  const query = useChecklistItemsQuery(checklistId);
  const [step, setStep] = useState<ChecklistStep>();

  const handleMenu = () => {
    dismissKeyboard();
    setStep('menu');
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <BackHeader title={checklist?.name}>
        {!isReadOnly && (
          <IconButton
            icon="dots-horizontal"
            label="List menu"
            onPress={handleMenu}
          />
        )}
      </BackHeader>
      <ReadState query={query}>
        {items => <ChecklistBody checklistId={checklistId} items={items} />}
      </ReadState>
      {checklist && step && (
        <ChecklistMenu
          checklist={checklist}
          step={step}
          itemActions={[
            {
              label: 'Uncheck all',
              icon: 'checkbox-multiple-blank-circle-outline',
              isDisabled: checklist.done === 0,
              onPress: () => dispatch(uncheckAllItems(checklistId)),
            },
            {
              label: 'Clear done',
              icon: 'playlist-remove',
              isDisabled: checklist.done === 0,
              onPress: () => dispatch(clearDoneWithUndo(checklistId)),
            },
          ]}
          onStep={setStep}
          onDeleted={navigation.goBack}
        />
      )}
    </KeyboardAvoidingView>
  );
};

export default ChecklistScreen;
