import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BackHeader from '../../components/BackHeader';
import ConfirmModal from '../../components/ConfirmModal';
import EmptyState from '../../components/EmptyState';
import DayHeading from '../../components/focus/DayHeading';
import SessionRow from '../../components/focus/SessionRow';
import WeekBars from '../../components/focus/WeekBars';
import ReadState from '../../components/ReadState';
import {useIsReadOnly} from '../../hooks/useStore';
import {useToday} from '../../hooks/useToday';
import {
  useDeleteSessionMutation,
  useFocusHistoryInfiniteQuery,
} from '../../store/focusApi';
import {PHASE_LABELS} from '../../types/focus';
import type {CompletedSession, FocusDay, HistoryPage} from '../../types/focus';
import {formatWhen} from '../../utils/formatWhen';

const rowsOf = (pages: HistoryPage[]) =>
  pages.flatMap(page => page.days).flatMap(day => [day, ...day.sessions]);

const keyOf = (row: FocusDay | CompletedSession) =>
  'day' in row ? row.day : row.id;

const HistoryScreen = () => {
  const {bottom} = useSafeAreaInsets();
  const isReadOnly = useIsReadOnly();
  const today = useToday();
  const query = useFocusHistoryInfiniteQuery();
  const [deleteSession] = useDeleteSessionMutation();
  const [toDelete, setToDelete] = useState<CompletedSession>();

  const renderRow = ({item}: {item: FocusDay | CompletedSession}) =>
    'day' in item ? (
      <DayHeading day={item} today={today} />
    ) : (
      <SessionRow
        session={item}
        onDelete={isReadOnly ? undefined : setToDelete}
      />
    );

  return (
    <View className="flex-1">
      <BackHeader title="History" />
      <ReadState query={query}>
        {({pages}) =>
          pages[0].days.length > 0 ? (
            <FlatList
              data={rowsOf(pages)}
              // Read-only, it holds no control for a keyboard to scroll it by.
              tabIndex={0}
              keyExtractor={keyOf}
              renderItem={renderRow}
              contentContainerClassName="p-4"
              ListHeaderComponent={<WeekBars today={today} />}
              ListFooterComponent={<View style={{height: bottom}} />}
              onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            />
          ) : (
            <EmptyState
              icon="history"
              title="No sessions yet"
              message="Start the timer. Each session that you finish is listed here."
            />
          )
        }
      </ReadState>
      {toDelete && (
        <ConfirmModal
          title="Delete this session?"
          message={`${PHASE_LABELS[toDelete.phase]} · ${toDelete.plannedMinutes} min · ${formatWhen(toDelete.startedAt)}`}
          actionLabel="Delete"
          onConfirm={() => deleteSession(toDelete.id)}
          onClose={() => setToDelete(undefined)}
        />
      )}
    </View>
  );
};

export default HistoryScreen;
