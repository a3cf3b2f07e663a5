import type {PlanSlot} from '../../types/records';
import {DAY_MS, getDate, type LocalDate, type LocalDateTime} from '../dates';
import {type Amount, sumAmounts} from '../money';
import {compareStrings} from '../text';

/** A done slot. It counts on the day of `doneAt`, whatever its due date. */
export type Deposit = PlanSlot & {doneAt: LocalDateTime};

export type SlotState = 'done' | 'current' | 'overdue' | 'future';

/** What a plan's slots add up to, on any day. */
export interface SlotSummary {
  /** Unsorted, like `undoneSlots`. */
  deposits: Deposit[];
  undoneSlots: PlanSlot[];
  savedAmount: Amount;
  /** The undone slot with the lowest index. */
  nextSlot: PlanSlot | null;
  lastDeposit: Deposit | null;
  /** The `toDayNumber` of each day with a deposit. */
  depositDayNumbers: ReadonlySet<number>;
}

export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function isDeposit(slot: PlanSlot): slot is Deposit {
  return slot.done && slot.doneAt !== null;
}

export function sumSlots(slots: readonly PlanSlot[]): Amount {
  return sumAmounts(slots.map(slot => slot.amount));
}

export function compareDepositsNewestFirst(
  left: Deposit,
  right: Deposit,
): number {
  return compareStrings(right.doneAt, left.doneAt) || right.index - left.index;
}

/** A slot stays current until its period ends: a weekly one, for seven days. */
export function getSlotState(slot: PlanSlot, currentIndex: number): SlotState {
  if (isDeposit(slot)) {
    return 'done';
  }
  if (slot.index === currentIndex) {
    return 'current';
  }
  return slot.index < currentIndex ? 'overdue' : 'future';
}

/** Runs on every slot write, so it makes one pass and does not sort. Skips deleted slots. */
export function summarizeSlots(slots: readonly PlanSlot[]): SlotSummary {
  const deposits: Deposit[] = [];
  const undoneSlots: PlanSlot[] = [];
  const depositDayNumbers = new Set<number>();
  let nextSlot: PlanSlot | null = null;
  let lastDeposit: Deposit | null = null;
  for (const slot of slots) {
    if (slot.deleted) {
      continue;
    }
    if (isDeposit(slot)) {
      deposits.push(slot);
      depositDayNumbers.add(toDayNumber(getDate(slot.doneAt)));
      if (!lastDeposit || compareDepositsNewestFirst(slot, lastDeposit) < 0) {
        lastDeposit = slot;
      }
    } else {
      undoneSlots.push(slot);
      if (!nextSlot || slot.index < nextSlot.index) {
        nextSlot = slot;
      }
    }
  }
  return {
    deposits,
    undoneSlots,
    savedAmount: sumSlots(deposits),
    nextSlot,
    lastDeposit,
    depositDayNumbers,
  };
}
