import {useCallback, useState} from 'react';
import type {
  ComponentProps,
  ComponentType,
  ReactElement,
  ReactNode,
} from 'react';
import {FlatList, View} from 'react-native';
import type {ZodType} from 'zod';
import {useIfInFront} from '../hooks/useIfInFront';
import {useIsReadOnly} from '../hooks/useStore';
import type {Outcome} from '../store/api';
import type {ColorName} from '../types/colors';
import EmptyState from './EmptyState';
import type {IconName} from './Icon';
import {LIST_WINDOW} from './listWindow';
import NameModal from './NameModal';
import ReadState from './ReadState';
import type {MenuStep, MenuSteps} from './RecordMenu';
import type {NamedRecord, RowProps} from './RecordRow';
import TabHeader from './TabHeader';

interface RecordsTabProps<Item extends NamedRecord> {
  title: string;
  /** What one record is, in lower case. */
  noun: string;
  query: ComponentProps<typeof ReadState<Item[]>>['query'];
  empty: {icon: IconName; message: string};
  schema: ZodType<string>;
  /** Has the create dialog ask for a colour too. */
  initialColor?: ColorName;
  /** Shown in the header, before the plus. */
  buttons?: ReactNode;
  /** Shown under the header. */
  top?: ReactNode;
  /** Shown in place of the records. */
  replacement?: ReactNode;
  /** Shown after the records. */
  foot?: ReactElement;
  Row: ComponentType<RowProps<Item>>;
  renderMenu(item: Item, steps: MenuSteps): ReactNode;
  /** Resolves with the new record's id, unless it fails. */
  onCreate(name: string, color: ColorName): Promise<Outcome<string>>;
  /** Keep it stable, or each change draws every row again. */
  onOpen(id: string): void;
}

/** A tab that lists, creates and opens boards, lists or notebooks. */
const RecordsTab = <Item extends NamedRecord>({
  title,
  noun,
  query,
  empty,
  schema,
  initialColor,
  buttons,
  top,
  replacement,
  foot,
  Row,
  renderMenu,
  onCreate,
  onOpen,
}: RecordsTabProps<Item>) => {
  const isReadOnly = useIsReadOnly();
  const ifInFront = useIfInFront();
  const [isCreating, setIsCreating] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const [step, setStep] = useState<MenuStep>();
  const chosen = query.data?.find(({id}) => id === chosenId);

  const handleNew = () => setIsCreating(true);
  const handleCreate = async (name: string, color: ColorName) => {
    const outcome = await onCreate(name, color);
    const id = outcome.data;
    if (id) {
      ifInFront(() => onOpen(id));
    }
    return outcome;
  };
  const handleOptions = useCallback((id: string) => {
    setChosenId(id);
    setStep('menu');
  }, []);

  const renderRecords = (items: Item[]) =>
    items.length === 0 ? (
      <>
        <EmptyState
          {...empty}
          title={`No ${noun}s yet`}
          action={
            isReadOnly ? undefined : {label: 'Create', onPress: handleNew}
          }
        />
        {foot && <View className="p-4">{foot}</View>}
      </>
    ) : (
      <FlatList
        data={items}
        windowSize={LIST_WINDOW}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={top ? 'px-4 py-3' : 'p-4'}
        ListFooterComponent={foot}
        renderItem={({item}) => (
          <Row
            item={item}
            onOpen={onOpen}
            onOptions={isReadOnly ? undefined : handleOptions}
          />
        )}
      />
    );

  return (
    <>
      <TabHeader title={title} add={{label: `New ${noun}`, onPress: handleNew}}>
        {buttons}
      </TabHeader>
      {top}
      {replacement || <ReadState query={query}>{renderRecords}</ReadState>}
      {isCreating && (
        <NameModal
          title={`New ${noun}`}
          actionLabel="Create"
          schema={schema}
          initialColor={initialColor}
          onSubmit={handleCreate}
          onClose={() => setIsCreating(false)}
        />
      )}
      {chosen && step && renderMenu(chosen, {step, onStep: setStep})}
    </>
  );
};

export default RecordsTab;
