import type {EditorState} from 'prosemirror-state';
import type {CommandName, ControlToApp} from '../../common/controlMessages';
import {COMMANDS} from '../commands/commandTable';
import {findPlugin} from '../model/findMatches';

export const toolbarState = (
  state: EditorState,
  isEditable: boolean,
): ControlToApp => {
  const active: CommandName[] = [];
  const mixed: CommandName[] = [];
  const disabled: CommandName[] = [];
  for (const name of Object.keys(COMMANDS) as CommandName[]) {
    const {run, coverage} = COMMANDS[name];
    const covered = coverage?.(state);
    if (covered === 'all') {
      active.push(name);
    } else if (covered === 'some') {
      mixed.push(name);
    }
    if (!isEditable || !run(state)) {
      disabled.push(name);
    }
  }
  return {type: 'toolbar', active, mixed, disabled};
};

export const foundState = (state: EditorState): ControlToApp => {
  const {matches = [], current = 0} = findPlugin.getState(state) ?? {};
  const count = matches.length;
  return {type: 'found', count, current: count && current + 1};
};

/** Wraps `post` so that a state is sent only when it differs from the last. */
export const onlyChanges = (post: (message: ControlToApp) => void) => {
  const lastOfType = new Map<string, string>();
  return (message: ControlToApp) => {
    const json = JSON.stringify(message);
    if (lastOfType.get(message.type) !== json) {
      lastOfType.set(message.type, json);
      post(message);
    }
  };
};
