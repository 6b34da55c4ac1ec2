import {Fragment} from 'react';
import {Text} from 'react-native';
import type {TextRange} from '../../../common/foldText';

interface MarkedTextProps {
  text: string;
  /** In order, and not overlapping. */
  marks: readonly TextRange[];
}

/** Goes inside a Typography, whose type it keeps. */
const MarkedText = ({text, marks}: MarkedTextProps) => (
  <>
    {marks.map(({from, to}, index) => (
      <Fragment key={from}>
        {text.slice(marks[index - 1]?.to, from)}
        <Text className="bg-highlight text-ink">{text.slice(from, to)}</Text>
      </Fragment>
    ))}
    {text.slice(marks.at(-1)?.to)}
  </>
);

export default MarkedText;
