import * as fc from 'fast-check';
import { DECISION_FORMAT } from '@/lib/persistence/decisionFormat';
import { DELETION_RECORD_FORMAT } from '@/lib/persistence/deletionRecordFormat';
import { PROPERTY_PARAMETERS, PROPERTY_TIMEOUT_MS } from './propertyParameters';
import { scenarioArbitrary } from './scenarioArbitrary';
import { Simulation } from './Simulation';

// With these limits, a library of 16 assets has several batches and pages, and shards with several entries.
jest.mock('@/constants/limits', () => ({
  ...jest.requireActual('@/constants/limits'),
  DELETION_BATCH_SIZE: 3,
  FIRST_PAGE_SIZE: 4,
  MAX_IMMEDIATE_PRUNE_COUNT: 1,
  MAX_UNDO_STEP_COUNT: 4,
}));

// Record ids decide their shards, so a seed reproduces a failure only if the ids repeat too.
let mockIdCount = 0;
jest.mock('@/utils/ids', () => ({ createUniqueId: () => `unique-${mockIdCount++}` }));

function resetEnvironment(): void {
  mockIdCount = 0;
  jest.clearAllTimers();
  jest.setSystemTime(Date.UTC(2026, 0, 1));
}

beforeAll(() => {
  jest.replaceProperty(DECISION_FORMAT, 'shardCount', 4);
  jest.replaceProperty(DELETION_RECORD_FORMAT, 'shardCount', 2);
});

test(
  'no sequence of actions, device changes and faults deletes a wrong asset, loses a decision or miscounts',
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, (scenario) => new Simulation(scenario).runScenario());
    await fc.assert(property.beforeEach(resetEnvironment), PROPERTY_PARAMETERS);
  },
  PROPERTY_TIMEOUT_MS,
);
