import {memo} from 'react';
import {Platform, Text, View} from 'react-native';
import {htmlToRuns, htmlToText} from '../../../common/inlineHtml';
import type {MarkTag} from '../../../common/inlineHtml';
import type {Line} from '../../../common/pageLines';
import {isRightToLeft} from '../../../common/textDirection';
import Icon from '../Icon';

const INDENT = 16;

const SIZES = {
  p: 'text-[18px] leading-[26px]',
  h1: 'text-[27px] leading-[33px]',
  h2: 'text-[23px] leading-[29px]',
  h3: 'text-[20px] leading-[26px]',
};

// A line's marker and a quote's rule stand on the side that its text starts.
const FROM_LEFT = {
  row: 'flex-row',
  rule: 'border-l-[3px] border-accent pl-3',
  marker: 'pr-1',
  indent: 'marginLeft',
  text: '',
};
const FROM_RIGHT = {
  row: 'flex-row-reverse',
  rule: 'border-r-[3px] border-accent pr-3',
  marker: 'items-end pl-1',
  indent: 'marginRight',
  text: 'text-right',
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
  /** Its number or letter, if it is in a numbered list. */
  number?: string;
}

/** A line of a page with its formats, to read and copy but not to edit. */
const ReadingLine = ({line, number}: ReadingLineProps) => {
  const {kind, html, item, isQuoted} = line;
  const type = `font-regular ${isQuoted ? 'text-soft-ink' : 'text-ink'} ${SIZES[kind]}`;
  const isChecked = item?.kind === 'checked';
  const isFromRight = isRightToLeft(htmlToText(html));
  const side = isFromRight ? FROM_RIGHT : FROM_LEFT;
  const numbered = isFromRight ? `.${number}` : `${number}.`;

  return (
    <View
      className={`${side.row} pb-1 ${kind === 'p' ? 'pt-1' : 'pt-3'} ${isQuoted ? side.rule : ''}`}>
      {item && (
        <View
          className={`min-w-7 ${side.marker}`}
          style={{[side.indent]: (item.depth - 1) * INDENT}}>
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
              {item.kind === 'number' ? numbered : '•'}
            </Text>
          )}
        </View>
      )}
      <Text
        selectable
        role={kind === 'p' ? undefined : 'heading'}
        className={`min-h-[26px] min-w-0 flex-1 ${side.text} ${type}`}>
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
