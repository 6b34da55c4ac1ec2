import type {Rule, Tag} from '../scope';

const boxKind = (isTicked: boolean) => (isTicked ? 'checked' : 'unchecked');

// 'true' or 'checked' when a list or item says that it is ticked.
const statedTick = ({attributes, classes, style}: Tag) =>
  attributes['data-checked'] ??
  attributes['aria-checked'] ??
  attributes['data-list']?.match(/^(un)?checked$/)?.[0] ??
  style['--en-checked'] ??
  /(?:^|\s)((un)?checked)(\s|$)/.exec(classes)?.[1] ??
  (style['--en-todo'] === 'true' || /\b(checklist|en-todolist)\b/.test(classes)
    ? 'false'
    : undefined);

// Whether an element that draws a box is ticked; undefined for any other.
const drawnTick = ({attributes, name, classes}: Tag) => {
  if (
    name === 'en-todo' ||
    (name === 'input' && attributes.type === 'checkbox')
  ) {
    // Evernote writes checked="false".
    return (attributes.checked ?? 'false') !== 'false';
  }
  if (attributes.role === 'checkbox') {
    return attributes['aria-checked'] === 'true';
  }
  const state = /\bcheckbox-(on|off)\b/.exec(classes)?.[1];
  return state ? state === 'on' : undefined;
};

/** Checklists: a state on the list or item, or a box ahead of the text. */
export const readCheckbox: Rule = (tag, scope, {writer}) => {
  const {attributes, name, outer} = tag;
  const newItem = scope.item === outer.item ? undefined : scope.item;
  const holder = scope.list === outer.list ? newItem : scope.list;
  if (holder) {
    const tick = statedTick(tag);
    if (tick) {
      holder.kind = boxKind(tick === 'true' || tick === 'checked');
    }
    return;
  }
  // Pictures of a box whose item already has its state; the first is ours.
  if (
    (name === 'span' && 'data-box' in attributes) ||
    (name === 'img' && attributes['aria-roledescription'] === 'checkbox')
  ) {
    return '';
  }
  const isTicked = drawnTick(tag);
  if (isTicked !== undefined && scope.item?.kind !== 'checked') {
    writer.addMarker(boxKind(isTicked), scope);
  }
};
