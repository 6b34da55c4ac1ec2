import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {View} from 'react-native';
import type {TextInput} from 'react-native';
import {useEditor, useEditorState} from '../../hooks/editor/useEditor';
import {useIsReadOnly} from '../../hooks/useStore';
import {KEEPS_FOCUS} from '../../native/browserProps';
import IconButton from '../IconButton';
import TextField from '../TextField';
import Typography from '../Typography';
import ReplaceRow, {LITERAL_FIELD} from './ReplaceRow';
import ToolbarButton from './ToolbarButton';

/** A search result brings its query. With none, the field takes the keyboard. */
export interface FindRequest {
  query?: string;
}

interface FindBarProps {
  request: FindRequest;
  onClose(): void;
}

const FindBar = ({request, onClose}: FindBarProps) => {
  const editor = useEditor();
  const isReadOnly = useIsReadOnly();
  const [query, setQuery] = useState(request.query ?? editor.lastQuery);
  const [isReplacing, setIsReplacing] = useState(false);
  const hasNoFind = useEditorState(
    state => state.phase === 'ready' && !state.found?.query,
  );
  const report = useEditorState(state => state.found);
  const field = useRef<TextInput>(null);
  // A report with no query is from before the editor was asked.
  const found = query && report?.query ? report : undefined;
  const hasMatches = !!found?.count;
  const orWords = query === request.query && !isReplacing;

  // Not autoFocus: as the bar mounts, the closing menu still keeps focus out.
  useEffect(() => {
    const timer = setTimeout(() => request.query || field.current?.focus());
    return () => clearTimeout(timer);
  }, [request]);

  // A find that is sent ahead of the first page is marked with its first paint.
  const sendFind = useEffectEvent(() =>
    editor.send({type: 'find', query, orWords}),
  );
  useEffect(() => {
    editor.lastQuery = query;
    sendFind();
  }, [editor, orWords, query]);

  // Another page, or a new web view, starts with no find and is asked again.
  useEffect(() => {
    if (hasNoFind) {
      sendFind();
    }
  }, [hasNoFind]);

  const step = (direction: 1 | -1) =>
    editor.send({type: 'findStep', step: direction});

  const handleClose = () => {
    if (isReadOnly) {
      editor.blur();
      editor.send({type: 'closeFind'});
    } else if (hasMatches && !orWords) {
      editor.send({type: 'closeFind'});
      editor.focus();
    } else {
      // Someone who found nothing, or came from a search to read, gets no keyboard.
      editor.blur();
      editor.send({type: 'find', query: ''});
    }
    onClose();
  };

  return (
    <View className="gap-1.5 border-b border-line px-1.5 py-1.5">
      <View className={`flex-row ${isReadOnly ? 'pl-2' : ''}`}>
        {!isReadOnly && (
          <View className="w-11 flex-row" {...KEEPS_FOCUS}>
            <ToolbarButton
              label="Replace"
              icon="find-replace"
              isOn={isReplacing}
              aria-expanded={isReplacing}
              onPress={() => setIsReplacing(!isReplacing)}
            />
          </View>
        )}
        <View className="flex-1 flex-row items-center rounded-lg bg-ground">
          <TextField
            ref={field}
            label="Find in page"
            placeholder="Find in page"
            value={query}
            selectTextOnFocus
            returnKeyType="search"
            className="min-w-0 flex-1"
            onFocus={editor.yieldFocus}
            onChangeText={setQuery}
            onSubmitEditing={() => step(1)}
            {...LITERAL_FIELD}
          />
          <Typography
            aria-live="polite"
            variant="caption"
            tone="softInk"
            maxFontSizeMultiplier={1.2}
            className={found ? 'pr-2' : ''}>
            {found &&
              (hasMatches ? `${found.current}/${found.count}` : 'No matches')}
          </Typography>
        </View>
        {/* With nothing to step to, the field takes the arrows' room. */}
        {hasMatches && (
          <View className="flex-row" {...KEEPS_FOCUS}>
            <IconButton
              isRepeatable
              icon="chevron-up"
              label="Previous match"
              onPress={() => step(-1)}
            />
            <IconButton
              isRepeatable
              icon="chevron-down"
              label="Next match"
              onPress={() => step(1)}
            />
          </View>
        )}
        <IconButton icon="close" label="Close find" onPress={handleClose} />
      </View>
      {isReplacing && !isReadOnly && <ReplaceRow hasMatches={hasMatches} />}
    </View>
  );
};

export default FindBar;
