import {useEffect, useRef, useState} from 'react';
import type {ZodType} from 'zod';
import {watchAppActivity} from '../../native/appActivity';
import {createSaveTimer} from '../../services/editor/saveTimer';
import type {Outcome} from '../../store/api';

/**
 * A field that saves as often as a page does, on going to the background and on
 * unmounting. Text that is refused or fails to save stays in the field. Spread
 * `field` on the input, as its blur ends the edit that a refusal would take back.
 */
export const useSavedText = (
  initial: string,
  schema: ZodType<string>,
  save: (text: string) => Promise<Outcome>,
) => {
  const [text, setText] = useState(initial);
  const [savedText, setSavedText] = useState(initial);
  const latestSave = useRef(save);
  useEffect(() => {
    latestSave.current = save;
  });

  const [saver] = useState(() => {
    let typed = initial;
    let saved = initial;
    let beforeEdit = initial;
    let last = Promise.resolve();

    const isValid = (value: string) => schema.safeParse(value).success;
    const saveTyped = async () => {
      // Parts of a text may be saved while it is being erased. If what takes
      // its place can't be stored, the whole of it is put back.
      const isErased =
        !isValid(typed) && (typed.trim() === '' || beforeEdit.includes(saved));
      const sent = isErased ? beforeEdit : typed;
      if (
        sent !== saved &&
        isValid(sent) &&
        !(await latestSave.current(sent)).error
      ) {
        saved = sent;
        setSavedText(sent);
      }
    };
    const flush = () => {
      timer.cancel();
      last = last.then(saveTyped);
      return last;
    };
    const timer = createSaveTimer(flush);
    const change = (next: string) => {
      typed = next;
      setText(next);
      timer.noteEdit();
    };
    const endEdit = () => {
      if (isValid(typed)) {
        beforeEdit = typed;
      }
      flush();
    };
    /** Gives up what is not stored. */
    const discard = () => {
      typed = saved;
    };
    return {flush, change, endEdit, discard};
  });

  useEffect(() => {
    const stopWatching = watchAppActivity(saver.flush);
    return () => {
      stopWatching();
      saver.flush();
    };
  }, [saver]);

  return {
    field: {value: text, onChangeText: saver.change, onBlur: saver.endEdit},
    flush: saver.flush,
    discard: saver.discard,
    isSaved: text === savedText,
    problem: schema.safeParse(text).error?.issues[0].message,
  };
};
