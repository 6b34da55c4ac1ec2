import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import type {TextInput} from 'react-native';
import type {EditorRemote} from '../../hooks/editor/useEditorRemote';
import {useSessionField} from '../../hooks/editor/useEditorSession';
import {useFieldFocus} from '../../hooks/editor/useFieldFocus';
import {useStoreSelector} from '../../hooks/useStore';
import {KEEPS_FOCUS} from '../../native/browserProps';
import type {EditorSession} from '../../services/editor/EditorSession';
import IconButton from '../IconButton';
import TextField from '../TextField';
import Typography from '../Typography';

/** A search result brings its query. With none, the field takes the keyboard. */
export interface FindRequest {
  query?: string;
}

interface FindBarProps {
  session: EditorSession;
  remote: EditorRemote;
  request: FindRequest;
  onClose(): void;
}

const FindBar = ({session, remote, request, onClose}: FindBarProps) => {
  const [query, setQuery] = useState(request.query ?? '');
  const isReady = useSessionField(session, 'phase') === 'ready';
  const shownPageId = useSessionField(session, 'pageId');
  const found = useStoreSelector(({editor}) => editor.found);
  const focusProps = useFieldFocus();
  const field = useRef<TextInput>(null);

  // Not autoFocus: as the bar mounts, the closing menu still keeps focus out.
  useEffect(() => {
    const timer = setTimeout(() => request.query || field.current?.focus());
    return () => clearTimeout(timer);
  }, [request]);

  // Each load starts with no find, so another page or a new view is asked again.
  useEffect(() => {
    if (isReady) {
      remote.send({type: 'find', query});
    }
  }, [isReady, query, remote, shownPageId]);

  useEffect(() => () => remote.send({type: 'find', query: ''}), [remote]);

  const hasMatches = !!query && !!found?.count;
  const step = (direction: 1 | -1) =>
    remote.send({type: 'findStep', step: direction});

  return (
    <View className="flex-row items-center border-b border-line py-1.5 pl-3 pr-1.5">
      <View className="flex-1 flex-row items-center rounded-lg bg-ground pr-3">
        <TextField
          ref={field}
          label="Find in page"
          placeholder="Find in page"
          value={query}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          submitBehavior="submit"
          blurOnSubmit={false}
          className="min-w-0 flex-1"
          onChangeText={setQuery}
          onSubmitEditing={() => step(1)}
          {...focusProps}
        />
        <Typography
          aria-live="polite"
          variant="caption"
          tone="softInk"
          maxFontSizeMultiplier={1.2}>
          {!!query &&
            found &&
            (hasMatches ? `${found.current}/${found.count}` : 'No matches')}
        </Typography>
      </View>
      <View className="flex-row" {...KEEPS_FOCUS}>
        <IconButton
          icon="chevron-up"
          label="Previous match"
          disabled={!hasMatches}
          onPress={() => step(-1)}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          disabled={!hasMatches}
          onPress={() => step(1)}
        />
      </View>
      <IconButton
        icon="close"
        label="Close find"
        onPress={() => {
          // A field that is removed reports no blur of its own.
          focusProps.onBlur();
          onClose();
        }}
      />
    </View>
  );
};

export default FindBar;
