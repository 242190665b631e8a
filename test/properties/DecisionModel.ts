import assert from 'node:assert/strict';
import { MAX_UNDO_STEP_COUNT } from '@/constants/limits';
import type { Choice } from '@/types/decision.types';

export interface FileIdentity {
  id: string;
  fingerprint: string | null;
}

export interface ModelDecision extends FileIdentity {
  choice: Choice | null;
}

export function getFileKey({ id, fingerprint }: FileIdentity): string {
  return `${id}|${fingerprint}`;
}

export function formatDecision(decision: ModelDecision | undefined): string {
  return decision ? `${getFileKey(decision)}=${decision.choice}` : 'none';
}

/** The decisions and the undo stack that the user expects. It shares no logic with the app. */
export class DecisionModel {
  decisionsById = new Map<string, ModelDecision>();
  /** Each step holds the choices that undoing it restores. */
  undoStack: ModelDecision[][] = [];

  /** By asset id, the formatted earlier decisions that storage may still hold. */
  private readonly supersededDecisions = new Map<string, string[]>();

  getChoice(file: FileIdentity): Choice | null {
    const decision = this.decisionsById.get(file.id);
    return decision && getFileKey(decision) === getFileKey(file) ? decision.choice : null;
  }

  setChoice({ id, fingerprint }: FileIdentity, choice: Choice | null): void {
    const earlierDecisions = this.supersededDecisions.get(id) ?? [];
    this.supersededDecisions.set(id, [...earlierDecisions, formatDecision(this.decisionsById.get(id))]);
    if (choice) this.decisionsById.set(id, { id, fingerprint, choice });
    else this.decisionsById.delete(id);
  }

  recordStep(files: FileIdentity[], choice: Choice | null): void {
    const step = files
      .map((file) => ({ id: file.id, fingerprint: file.fingerprint, choice: this.getChoice(file) }))
      .filter((previous) => previous.choice !== choice);
    if (step.length === 0) return;
    for (const file of step) this.setChoice(file, choice);
    this.undoStack.push(step);
    if (this.undoStack.length > MAX_UNDO_STEP_COUNT) this.undoStack.shift();
  }

  undoStep(): ModelDecision[] {
    const step = this.undoStack.pop() ?? [];
    for (const decision of step) this.setChoice(decision, decision.choice);
    return step;
  }

  resetDecisions(): void {
    for (const decision of [...this.decisionsById.values()]) this.setChoice(decision, null);
    this.undoStack = [];
  }

  retainUndoEntries(listedFiles: FileIdentity[]): void {
    const listedKeys = listedFiles.map(getFileKey);
    this.undoStack = this.undoStack
      .map((step) => step.filter((file) => listedKeys.includes(getFileKey(file))))
      .filter((step) => step.length > 0);
  }

  /** Asserts that storage holds exactly the current decisions. From here on, none of them may be lost. */
  assertSaved(storedDecisions: ModelDecision[]): void {
    const expectedDecisions = [...this.decisionsById.values()];
    assert.deepEqual(storedDecisions.map(formatDecision).sort(), expectedDecisions.map(formatDecision).sort());
    this.supersededDecisions.clear();
  }

  /** Continues from what a kill left in storage, where each unsaved change may or may not have arrived. */
  recoverAfterKill(storedDecisions: ModelDecision[], prunableIds: ReadonlySet<string>): void {
    const storedById = new Map(storedDecisions.map((decision) => [decision.id, decision]));
    for (const id of [...storedById.keys(), ...this.decisionsById.keys()]) {
      const allowed = [formatDecision(this.decisionsById.get(id)), ...(this.supersededDecisions.get(id) ?? [])];
      if (prunableIds.has(id)) allowed.push(formatDecision(undefined));
      const stored = formatDecision(storedById.get(id));
      assert.ok(allowed.includes(stored), `After a kill ${id} is stored as ${stored}, not one of ${allowed.join()}`);
    }
    this.decisionsById = storedById;
    this.supersededDecisions.clear();
    this.undoStack = [];
  }
}
