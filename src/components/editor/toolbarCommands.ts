import type {CommandName} from '../../../common/controlMessages';
import type {IconName} from '../Icon';

interface CommandFace {
  label: string;
  icon: IconName;
  /** A format that is on or off, where the others are actions. */
  isToggle?: boolean;
}

// prettier-ignore
export const COMMAND_FACES: Record<CommandName, CommandFace> = {
  undo: {label: 'Undo', icon: 'undo'},
  redo: {label: 'Redo', icon: 'redo'},
  bold: {label: 'Bold', icon: 'format-bold', isToggle: true},
  italic: {label: 'Italic', icon: 'format-italic', isToggle: true},
  underline: {label: 'Underline', icon: 'format-underline', isToggle: true},
  strike: {label: 'Strikethrough', icon: 'format-strikethrough-variant', isToggle: true},
  checkbox: {label: 'Checkbox', icon: 'checkbox-marked-outline', isToggle: true},
  bullet: {label: 'Bullet list', icon: 'format-list-bulleted', isToggle: true},
  number: {label: 'Numbered list', icon: 'format-list-numbered', isToggle: true},
  indent: {label: 'Indent', icon: 'format-indent-increase'},
  outdent: {label: 'Outdent', icon: 'format-indent-decrease'},
  h1: {label: 'Heading 1', icon: 'format-header-1', isToggle: true},
  h2: {label: 'Heading 2', icon: 'format-header-2', isToggle: true},
  h3: {label: 'Heading 3', icon: 'format-header-3', isToggle: true},
  quote: {label: 'Quote', icon: 'format-quote-close', isToggle: true},
  moveUp: {label: 'Move up', icon: 'arrow-up'},
  moveDown: {label: 'Move down', icon: 'arrow-down'},
  lineBreak: {label: 'Line break', icon: 'keyboard-return'},
  clear: {label: 'Clear formatting', icon: 'format-clear'},
};

/** Eight buttons of 44 points. */
export const FULL_ROW_WIDTH = 352;

interface ToolbarLayout {
  /** The commands between More formats and Hide keyboard. */
  row: CommandName[];
  /** The panel's rows, each a list of groups. */
  panel: CommandName[][][];
}

/**
 * Where each command but Undo goes. On a narrow phone Outdent alone moves to
 * the panel, whose two rows of seven are then full.
 */
export const layOutToolbar = (isWide: boolean): ToolbarLayout => ({
  row: isWide
    ? ['bold', 'checkbox', 'bullet', 'outdent', 'indent']
    : ['bold', 'checkbox', 'bullet', 'indent'],
  panel: [
    [
      ['h1', 'h2', 'h3', 'quote', 'number'],
      ['moveUp', 'moveDown'],
    ],
    [
      ['redo'],
      ['italic', 'underline', 'strike', 'clear'],
      isWide ? ['lineBreak'] : ['outdent', 'lineBreak'],
    ],
  ],
});
