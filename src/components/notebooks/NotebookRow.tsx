import {memo} from 'react';
import type {Notebook} from '../../types/notebooks';
import {countOf} from '../../utils/countOf';
import RecordRow from '../RecordRow';
import type {RowProps} from '../RecordRow';

const NotebookRow = (props: RowProps<Notebook>) => (
  <RecordRow
    {...props}
    icon="notebook-outline"
    color={props.item.color}
    facts={[countOf(props.item.pageCount, 'page')]}
  />
);

export default memo(NotebookRow);
