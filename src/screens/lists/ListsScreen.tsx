import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {FlatList} from 'react-native';
import EmptyState from '../../components/EmptyState';
import ChecklistMenu from '../../components/lists/ChecklistMenu';
import type {ChecklistStep} from '../../components/lists/ChecklistMenu';
import ChecklistRow from '../../components/lists/ChecklistRow';
import {LIST_WINDOW} from '../../components/listWindow';
import NameModal from '../../components/NameModal';
import ReadState from '../../components/ReadState';
import TabHeader from '../../components/TabHeader';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import {
  useChecklistsQuery,
  useCreateChecklistMutation,
} from '../../store/checklistsApi';
import {checklistNameSchema} from '../../types/checklists';
import type {Checklist} from '../../types/checklists';

const ListsScreen = () => {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const query = useChecklistsQuery();
  const [create] = useCreateChecklistMutation();
  const [isCreating, setIsCreating] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const [step, setStep] = useState<ChecklistStep>();
  const chosen = query.data?.find(({id}) => id === chosenId);

  const handleNew = () => setIsCreating(true);
  const handleOptions = useCallback((id: string) => {
    setChosenId(id);
    setStep('menu');
  }, []);
  const handleCreate = async (name: string) => {
    const outcome = await create(name);
    if (outcome.data) {
      navigation.navigate('Checklist', {checklistId: outcome.data});
    }
    return outcome;
  };

  const renderChecklists = (checklists: Checklist[]) =>
    checklists.length === 0 ? (
      <EmptyState
        icon="checkbox-marked-circle-outline"
        title="No lists yet"
        message="A list keeps to-dos, shopping or habits, and shows how much is done."
        action={isReadOnly ? undefined : {label: 'Create', onPress: handleNew}}
      />
    ) : (
      <FlatList
        data={checklists}
        windowSize={LIST_WINDOW}
        contentContainerClassName="p-4"
        renderItem={({item}) => (
          <ChecklistRow
            checklist={item}
            onOptions={isReadOnly ? undefined : handleOptions}
          />
        )}
      />
    );

  return (
    <>
      <TabHeader title="Lists" add={{label: 'New list', onPress: handleNew}} />
      <ReadState query={query}>{renderChecklists}</ReadState>
      {isCreating && (
        <NameModal
          title="New list"
          actionLabel="Create"
          schema={checklistNameSchema}
          onSubmit={handleCreate}
          onClose={() => setIsCreating(false)}
        />
      )}
      {chosen && step && (
        <ChecklistMenu checklist={chosen} step={step} onStep={setStep} />
      )}
    </>
  );
};

export default ListsScreen;
