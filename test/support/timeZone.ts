import { runInThisContext } from 'node:vm';

/** Jest gives each test file a copy of `process.env`; `Date` follows only the original. */
const { env: workerEnvironment } = runInThisContext('process') as NodeJS.Process;
const initialTimeZone = workerEnvironment.TZ;

/** Sets the local time zone to the IANA name `timeZone` until the end of the test. */
export function setTimeZone(timeZone: string): void {
  workerEnvironment.TZ = timeZone;
}

afterEach(() => {
  if (initialTimeZone === undefined) delete workerEnvironment.TZ;
  else setTimeZone(initialTimeZone);
});
