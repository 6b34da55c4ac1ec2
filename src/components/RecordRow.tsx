import type {ComponentProps} from 'react';
import ListRow from './ListRow';
import OptionsButton from './OptionsButton';

export interface NamedRecord {
  id: string;
  name: string;
}

export interface RowProps<Item extends NamedRecord> {
  item: Item;
  onOpen(id: string): void;
  /** Absent in read-only mode. */
  onOptions?(id: string): void;
}

type RecordRowProps = RowProps<NamedRecord> &
  Omit<ComponentProps<typeof ListRow>, 'title'>;

/** A tap opens the record. Its dots, or a long press, open its menu. */
const RecordRow = ({
  item: {id, name},
  onOpen,
  onOptions,
  ...row
}: RecordRowProps) => {
  const handleOptions = onOptions && (() => onOptions(id));
  return (
    <ListRow
      {...row}
      title={name}
      trailing={
        handleOptions && (
          <OptionsButton subject={name} onPress={handleOptions} />
        )
      }
      onPress={() => onOpen(id)}
      onLongPress={handleOptions}
    />
  );
};

export default RecordRow;
