import {useEffect, useState} from 'react';
import {watchAppActivity} from '../../native/appActivity';
import {toDueDate} from '../../utils/dueDates';

const CHECK_MS = 30_000;

/** The local day, which follows midnight and a change of time zone. */
export const useToday = () => {
  const [today, setToday] = useState(() => toDueDate(Date.now()));
  useEffect(() => {
    const check = () => setToday(toDueDate(Date.now()));
    const timer = setInterval(check, CHECK_MS);
    const stopWatching = watchAppActivity(check);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);
  return today;
};
