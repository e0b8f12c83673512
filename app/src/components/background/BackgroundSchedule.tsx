import { useEffect } from 'react';
import { useSession } from '../../context';
import { setBackgroundTaskWanted } from '../../helpers/background/backgroundTask';
import { reportCrash } from '../../helpers/crashes/crashReports';

/** Has the system wake the app only while someone is signed in. */
export function BackgroundSchedule(): null {
  const signedIn = useSession().accountId !== null;
  useEffect(() => {
    setBackgroundTaskWanted(signedIn).catch(reportCrash);
  }, [signedIn]);
  return null;
}
