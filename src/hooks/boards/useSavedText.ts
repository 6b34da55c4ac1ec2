import {useEffect, useRef, useState} from 'react';
import type {ZodType} from 'zod';
import {watchAppActivity} from '../../native/appActivity';
import {hasFailed} from '../../utils/hasFailed';

const SAVE_DELAY_MS = 500;

/**
 * A field that saves shortly after each edit, on going to the background and on
 * unmounting. Text that is refused or fails to save stays in the field.
 */
export const useSavedText = (
  initial: string,
  schema: ZodType<string>,
  save: (text: string) => Promise<unknown>,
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
    let timer: ReturnType<typeof setTimeout> | undefined;
    let last = Promise.resolve();

    const saveTyped = async () => {
      const sent = typed;
      if (
        sent !== saved &&
        schema.safeParse(sent).success &&
        !hasFailed(await latestSave.current(sent))
      ) {
        saved = sent;
        setSavedText(sent);
      }
    };
    const flush = () => {
      clearTimeout(timer);
      last = last.then(saveTyped);
      return last;
    };
    const change = (next: string) => {
      typed = next;
      setText(next);
      clearTimeout(timer);
      timer = setTimeout(flush, SAVE_DELAY_MS);
    };
    /** Gives up what is not stored. */
    const discard = () => {
      typed = saved;
    };
    return {flush, change, discard};
  });

  useEffect(() => {
    const stopWatching = watchAppActivity(saver.flush);
    return () => {
      stopWatching();
      saver.flush();
    };
  }, [saver]);

  return {
    ...saver,
    text,
    isSaved: text === savedText,
    problem: schema.safeParse(text).error?.issues[0].message,
  };
};
