import {useNavigation} from '@react-navigation/native';
import {useDeletedNotebooksQuery} from '../../store/notebooksApi';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Typography from '../Typography';

/** Shows only while some notebook is deleted. */
const DeletedNotebooksRow = () => {
  const navigation = useNavigation();
  const {data: notebooks = []} = useDeletedNotebooksQuery();
  return (
    notebooks.length > 0 && (
      <Tappable
        aria-label="Deleted notebooks"
        className="flex-row items-center gap-3 rounded-xl px-4"
        onPress={() => navigation.navigate('DeletedNotebooks')}>
        <Icon name="delete-restore" size={22} />
        <Typography tone="softInk" className="flex-1">
          Deleted notebooks
        </Typography>
        <Typography tone="softInk">{notebooks.length}</Typography>
        <Icon name="chevron-right" />
      </Tappable>
    )
  );
};

export default DeletedNotebooksRow;
