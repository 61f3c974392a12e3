import { dateToDay, fiscalYearOf, fiscalYearRange } from '@stewardry/contract';
import { createApp } from '../../server/src/app';
import { chores } from '../../server/src/chores';
import {
  runDueJobs,
  type Clock,
  type Database,
  type Dependencies,
} from '../../server/src/platform';
import { inProcess } from '../api-caller';
import { sampleCalendar } from './calendar';
import { FISCAL_START_MONTH, type College } from './college';
import { addWaitingInvitation, foundCollege, signEveryoneUp } from './institution';
import { addBooks } from './books';
import { addBudget } from './budget';
import { readOldNotifications } from './notifications';
import { addPayables } from './payables';
import { addPeople } from './people';
import { addPerformance } from './performance';
import { addPurchases } from './purchases';
import { addStock } from './stock';
import { addSuppliers } from './suppliers';
import { addTickets } from './tickets';

/** Each module's part. A part may read what earlier ones have set up. */
const PARTS: ((college: College) => Promise<void>)[] = [
  addBooks,
  addStock,
  addSuppliers,
  addBudget,
  addPurchases,
  addPayables,
  addPeople,
  addPerformance,
  addTickets,
  addWaitingInvitation,
  readOldNotifications,
];

/** Makes Riverside College through the API, as its staff would have over the past year and more. */
export async function fillSample(db: Database): Promise<void> {
  const today = dateToDay(new Date());
  const firstDay = fiscalYearRange(
    fiscalYearOf(today, FISCAL_START_MONTH) - 1,
    FISCAL_START_MONTH,
  ).from;
  const mailedCodes = new Map<string, string>();
  let clock: Clock = { now: () => new Date() };
  const dependencies: Dependencies = {
    db,
    clock: { now: () => clock.now() },
    publicUrl: 'http://localhost',
    mail: {
      send({ to, text }) {
        const code = /(?<=invite\?code=)\S+|^\d{6}$/m.exec(text)?.[0];
        if (code) mailedCodes.set(to, code);
        return Promise.resolve();
      },
    },
  };
  const app = await createApp(dependencies);

  // Tokens are taken in the present, so that they hold on every past day.
  const tokens = await signEveryoneUp(inProcess(app));
  const calendar = sampleCalendar(firstDay, today);
  clock = calendar;
  const people = await foundCollege(inProcess(app), tokens, async (email) => {
    await runDueJobs(dependencies, chores, app.log);
    return mailedCodes.get(email) ?? '';
  });

  for (const addPart of PARTS) await addPart({ ...people, firstDay, today, on: calendar.on });
  await calendar.play();
  await runDueJobs(dependencies, chores, app.log);
  await app.close();
}
