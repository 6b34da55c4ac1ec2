import type {CommandName} from '../../../common/controlMessages';
import type {IconName} from '../Icon';

export interface ToolbarCommand {
  name: CommandName;
  label: string;
  icon: IconName;
  /** A format that is on or off, where the others are actions. */
  isToggle?: boolean;
}

/** The toolbar from left to right. A rule is drawn between groups. */
// prettier-ignore
export const TOOLBAR_GROUPS: readonly (readonly ToolbarCommand[])[] = [
  [
    {name: 'undo', label: 'Undo', icon: 'undo'},
    {name: 'redo', label: 'Redo', icon: 'redo'},
  ],
  [
    {name: 'bold', label: 'Bold', icon: 'format-bold', isToggle: true},
    {name: 'italic', label: 'Italic', icon: 'format-italic', isToggle: true},
    {name: 'underline', label: 'Underline', icon: 'format-underline', isToggle: true},
    {name: 'strike', label: 'Strikethrough', icon: 'format-strikethrough-variant', isToggle: true},
  ],
  [
    {name: 'checkbox', label: 'Checkbox', icon: 'checkbox-marked-outline', isToggle: true},
    {name: 'bullet', label: 'Bullet list', icon: 'format-list-bulleted', isToggle: true},
    {name: 'number', label: 'Numbered list', icon: 'format-list-numbered', isToggle: true},
    {name: 'indent', label: 'Indent', icon: 'format-indent-increase'},
    {name: 'outdent', label: 'Outdent', icon: 'format-indent-decrease'},
  ],
  [
    {name: 'h1', label: 'Heading 1', icon: 'format-header-1', isToggle: true},
    {name: 'h2', label: 'Heading 2', icon: 'format-header-2', isToggle: true},
    {name: 'h3', label: 'Heading 3', icon: 'format-header-3', isToggle: true},
    {name: 'quote', label: 'Quote', icon: 'format-quote-close', isToggle: true},
  ],
  [
    {name: 'lineBreak', label: 'Line break', icon: 'keyboard-return'},
    {name: 'clear', label: 'Clear formatting', icon: 'format-clear'},
  ],
];
