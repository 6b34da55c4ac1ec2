import {memo} from 'react';
import {Platform, Text, View} from 'react-native';
import {htmlToRuns} from '../../../common/inlineHtml';
import type {MarkTag} from '../../../common/inlineHtml';
import type {Line} from '../../../common/pageLines';
import Icon from '../Icon';

const INDENT = 16;

const SIZES = {
  p: 'text-[18px] leading-[26px]',
  h1: 'text-[27px] leading-[33px]',
  h2: 'text-[23px] leading-[29px]',
  h3: 'text-[20px] leading-[26px]',
};

const faceOf = (isBold: boolean, isItalic: boolean) => {
  if (isBold) {
    return isItalic ? 'font-bold italic' : 'font-bold';
  }
  return isItalic ? 'font-italic' : 'font-regular';
};

// No bundled face is both. Android slants the bold one, but iOS would pick the
// light italic, so there the system's face stands in.
const BOLD_ITALIC = Platform.select({
  ios: {fontFamily: 'System', fontWeight: '700'} as const,
});

const decorationOf = (marks: readonly MarkTag[]) => {
  if (marks.includes('u')) {
    return marks.includes('s') ? 'underline line-through' : 'underline';
  }
  return marks.includes('s') ? 'line-through' : 'none';
};

interface ReadingLineProps {
  line: Line;
  /** Its number, if it is in a numbered list. */
  number?: number;
}

/** A line of a page with its formats, to read and copy but not to edit. */
const ReadingLine = ({line, number}: ReadingLineProps) => {
  const {kind, html, item, isQuoted} = line;
  const type = `font-regular ${isQuoted ? 'text-soft-ink' : 'text-ink'} ${SIZES[kind]}`;
  const isChecked = item?.kind === 'checked';

  return (
    <View
      className={`flex-row pb-1 ${kind === 'p' ? 'pt-1' : 'pt-3'} ${isQuoted ? 'border-l-[3px] border-accent pl-3' : ''}`}>
      {item && (
        <View
          className="min-w-7 pr-1"
          style={{marginStart: (item.depth - 1) * INDENT}}>
          {isChecked || item.kind === 'unchecked' ? (
            <View
              accessible
              role="img"
              aria-label={isChecked ? 'Ticked' : 'Not ticked'}
              className="h-[26px] justify-center">
              <Icon
                name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={20}
                tone={isChecked ? 'accent' : 'softInk'}
              />
            </View>
          ) : (
            <Text className={type}>
              {item.kind === 'number' ? `${number}.` : '•'}
            </Text>
          )}
        </View>
      )}
      <Text
        selectable
        role={kind === 'p' ? undefined : 'heading'}
        className={`min-h-[26px] min-w-0 flex-1 ${type}`}>
        {htmlToRuns(html).map(({text, marks}, index) => {
          const isBold = kind !== 'p' || marks.includes('strong');
          const isItalic = marks.includes('em');
          return (
            <Text
              key={index}
              className={faceOf(isBold, isItalic)}
              style={{
                textDecorationLine: decorationOf(marks),
                ...(isBold && isItalic && BOLD_ITALIC),
              }}>
              {text}
            </Text>
          );
        })}
      </Text>
    </View>
  );
};

export default memo(ReadingLine);
