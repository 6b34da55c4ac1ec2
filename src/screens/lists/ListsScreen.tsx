import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import ChecklistMenu from '../../components/lists/ChecklistMenu';
import ChecklistRow from '../../components/lists/ChecklistRow';
import RecordsTab from '../../components/RecordsTab';
import {
  useChecklistsQuery,
  useCreateChecklistMutation,
} from '../../store/checklistsApi';
import {checklistNameSchema} from '../../types/checklists';

const ListsScreen = () => {
  const navigation = useNavigation();
  const query = useChecklistsQuery();
  const [create] = useCreateChecklistMutation();
  const handleOpen = useCallback(
    (checklistId: string) => navigation.navigate('Checklist', {checklistId}),
    [navigation],
  );
  return (
    <RecordsTab
      title="Lists"
      noun="list"
      query={query}
      empty={{
        icon: 'checkbox-marked-circle-outline',
        message:
          'A list keeps to-dos, shopping or habits, and shows how much is done.',
      }}
      schema={checklistNameSchema}
      Row={ChecklistRow}
      renderMenu={(list, steps) => (
        <ChecklistMenu checklist={list} {...steps} />
      )}
      onCreate={name => create(name)}
      onOpen={handleOpen}
    />
  );
};

export default ListsScreen;
