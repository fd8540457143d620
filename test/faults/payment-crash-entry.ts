import { readFileSync, writeFileSync } from 'node:fs';
import { wrapProcessor } from '../support/money';
import { runServerEntry } from '../support/run-server-entry';

// The file holds a crash point such as "charge after_call". Reaching that point clears it.
const planPath = process.env.CRASH_PLAN_PATH as string;

function crashIfPlanned(crashPoint: string) {
  if (readFileSync(planPath, 'utf8') !== crashPoint) return;
  writeFileSync(planPath, '');
  process.kill(process.pid, 'SIGKILL');
}

let answeredKind: string | undefined;

await runServerEntry((services) => ({
  ...wrapProcessor(services, async (callProcessor, kind) => {
    crashIfPlanned(`${kind} before_call`);
    const result = await callProcessor();
    crashIfPlanned(`${kind} after_call`);
    const isPlanned = readFileSync(planPath, 'utf8') === `${kind} before_commit`;
    answeredKind = isPlanned ? kind : undefined;
    return result;
  }),
  clock: {
    // The transaction that stores a result reads the clock for its alerts, after its ledger writes.
    now() {
      if (answeredKind) crashIfPlanned(`${answeredKind} before_commit`);
      return services.clock.now();
    },
  },
}));
