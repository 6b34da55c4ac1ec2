import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import BackHeader from '../../components/BackHeader';
import IconButton from '../../components/IconButton';
import ChecklistBody from '../../components/lists/ChecklistBody';
import ChecklistMenu from '../../components/lists/ChecklistMenu';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ReadState from '../../components/ReadState';
import type {MenuStep} from '../../components/RecordMenu';
import {useIfInFront} from '../../hooks/useIfInFront';
import {useIsReadOnly, useStoreDispatch} from '../../hooks/useStore';
import {KeyboardAvoidingView} from '../../native/keyboard';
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
  const ifInFront = useIfInFront();
  const checklist = useChecklistsQuery().data?.find(
    ({id}) => id === checklistId,
  );
  const query = useChecklistItemsQuery(checklistId);
  const [step, setStep] = useState<MenuStep>();
  const [isDeleted, setIsDeleted] = useState(false);

  // Leaves once the body is gone, so that a half-typed item asks nothing.
  useEffect(() => {
    if (isDeleted) {
      ifInFront(navigation.goBack);
    }
  }, [ifInFront, isDeleted, navigation]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <BackHeader title={checklist?.name}>
        {!isReadOnly && (
          <IconButton
            icon="dots-vertical"
            label="List menu"
            onPress={() => setStep('menu')}
          />
        )}
      </BackHeader>
      {isReadOnly && <ReadOnlyBanner />}
      <ReadState query={query}>
        {items =>
          !isDeleted && (
            <ChecklistBody checklistId={checklistId} items={items} />
          )
        }
      </ReadState>
      {checklist && step && (
        <ChecklistMenu
          checklist={checklist}
          step={step}
          actions={[
            {
              label: 'Uncheck all',
              icon: 'checkbox-multiple-blank-circle-outline',
              isDisabled: isReadOnly || checklist.done === 0,
              onPress: () => dispatch(uncheckAllItems(checklistId)),
            },
            {
              label: 'Clear done',
              icon: 'playlist-remove',
              isDisabled: isReadOnly || checklist.done === 0,
              onPress: () => dispatch(clearDoneWithUndo(checklistId)),
            },
          ]}
          onStep={setStep}
          onDeleted={() => setIsDeleted(true)}
        />
      )}
    </KeyboardAvoidingView>
  );
};

export default ChecklistScreen;
