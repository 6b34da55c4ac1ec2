import type {EditorState} from 'prosemirror-state';
import {COMMAND_NAMES} from '../../common/controlMessages';
import type {CommandName, ControlToApp} from '../../common/controlMessages';
import {COMMANDS} from '../commands/commandTable';
import {findPlugin} from '../model/findMatches';
import {titleState} from '../model/title';

/** The title has no formats, so with the caret there only the history acts. */
export const appliesAtCaret = (state: EditorState, name: CommandName) =>
  !titleState(state).hasCaret || name === 'undo' || name === 'redo';

export const toolbarState = (
  state: EditorState,
  isEditable: boolean,
): ControlToApp => {
  const active: CommandName[] = [];
  const mixed: CommandName[] = [];
  const disabled: CommandName[] = [];
  for (const name of COMMAND_NAMES) {
    const {run, coverage} = COMMANDS[name];
    const applies = appliesAtCaret(state, name);
    const covered = applies && coverage?.(state);
    if (covered === 'all') {
      active.push(name);
    } else if (covered === 'some') {
      mixed.push(name);
    }
    if (!isEditable || !applies || !run(state)) {
      disabled.push(name);
    }
  }
  return {type: 'toolbar', active, mixed, disabled};
};

export const foundState = (state: EditorState): ControlToApp => {
  const {
    query = '',
    matches = [],
    current = 0,
  } = findPlugin.getState(state) ?? {};
  const count = matches.length;
  return {type: 'found', query, count, current: count && current + 1};
};

/** Each state that the editor reports, as it is with no page. */
export const NO_PAGE_STATES: ControlToApp[] = [
  {type: 'toolbar', active: [], mixed: [], disabled: [...COMMAND_NAMES]},
  {type: 'focusChanged', isFocused: false, part: 'text'},
  {type: 'found', query: '', count: 0, current: 0},
  {type: 'link', address: null},
];

/** Wraps `post` so that a state is sent only when it differs from the last. */
export const onlyChangedStates = (post: (message: ControlToApp) => void) => {
  const lastOfType = new Map(NO_PAGE_STATES.map(({type}) => [type, '']));
  return (message: ControlToApp) => {
    if (lastOfType.has(message.type)) {
      const json = JSON.stringify(message);
      if (lastOfType.get(message.type) === json) {
        return;
      }
      lastOfType.set(message.type, json);
    }
    post(message);
  };
};
