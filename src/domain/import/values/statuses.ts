import {
  CLOSED_STATUS,
  COMPLETED_STATUS,
  FAILED_STATUS,
  PENDING_STATUS,
} from '../vocabulary/phrases';
import {normalizeTerm} from '../vocabulary/terms';

export type Status = 'closed' | 'failed' | 'pending' | 'completed';

const STATUS_RULES: [RegExp, Status][] = [
  [CLOSED_STATUS, 'closed'],
  [FAILED_STATUS, 'failed'],
  [PENDING_STATUS, 'pending'],
  [COMPLETED_STATUS, 'completed'],
];

export function parseStatusText(text: string): Status | null {
  const term = normalizeTerm(text);
  return STATUS_RULES.find(([pattern]) => pattern.test(term))?.[1] ?? null;
}
