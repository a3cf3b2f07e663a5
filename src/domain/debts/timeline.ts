import {difference} from 'lodash-es';
import type {DebtPayment} from '../../types/records';
import type {LocalDateTime} from '../dates';
import type {Instalment} from './instalments';
import type {DebtProgress} from './progress';

export type TimelineItem = {key: string} & (
  | {kind: 'opening'}
  | {kind: 'settlement'; settledAt: LocalDateTime}
  | {kind: 'payment'; payment: DebtPayment}
  | {kind: 'instalment'; instalment: Instalment}
);

export interface DebtTimeline {
  /** Newest first, without the payments that the schedule shows. */
  history: TimelineItem[];
  schedule: TimelineItem[];
}

export function buildTimeline(progress: DebtProgress): DebtTimeline {
  const {debt, payments, schedule} = progress;
  const history = difference(
    payments,
    schedule.flatMap(({payment}) => payment ?? []),
  ).map((payment): TimelineItem => ({
    kind: 'payment',
    key: payment.id,
    payment,
  }));
  if (debt.settledAt !== null) {
    const {settledAt} = debt;
    history.unshift({kind: 'settlement', key: 'settlement', settledAt});
  }
  if (debt.instalments === null) {
    history.push({kind: 'opening', key: 'opening'});
  }
  return {
    history,
    schedule: schedule
      .filter(({payment}) => payment || progress.status === 'open')
      .map(instalment => ({
        kind: 'instalment',
        key: `instalment:${instalment.index}`,
        instalment,
      })),
  };
}
