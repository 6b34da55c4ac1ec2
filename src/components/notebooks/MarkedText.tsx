import {Text} from 'react-native';
import type {TextRange} from '../../../common/foldText';

interface MarkedTextProps {
  text: string;
  match: TextRange | null;
}

/** Goes inside a Typography, whose type it keeps. */
const MarkedText = ({text, match}: MarkedTextProps) =>
  match ? (
    <>
      {text.slice(0, match.from)}
      <Text className="bg-highlight text-ink">
        {text.slice(match.from, match.to)}
      </Text>
      {text.slice(match.to)}
    </>
  ) : (
    text
  );

export default MarkedText;
