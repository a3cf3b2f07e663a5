import {getValue} from '../cells';
import type {ColumnIndexes, ParsedRow} from '../types';
import {isRefund, type RowReading} from './readRow';

function getPurchaseKey(row: ParsedRow | undefined): string {
  return `${row?.amount} ${row?.merchantName}`;
}

/**
 * Wallets mark an order "closed" both when it was never paid and when it was
 * paid and refunded in full. The second kind must be imported, or its refund
 * would count as a gain.
 */
export function findRefundedOrders(
  readings: RowReading[],
  columns: ColumnIndexes,
): Set<RowReading> {
  const refundedOrders = new Set<RowReading>();
  const closedOrders = readings.filter(({reason}) => reason === 'closed');
  if (closedOrders.length === 0) {
    return refundedOrders;
  }
  const getReference = ({source}: RowReading): string =>
    getValue(source, columns.reference);
  const ordersByReference = new Map(
    readings.map(reading => [getReference(reading), reading]),
  );
  const unmatchedRefundCounts = new Map<string, number>();

  for (const reading of readings) {
    const {source, row, reason} = reading;
    if (reason || row?.type !== 'income' || !isRefund(source, columns)) {
      continue;
    }
    // A refund's reference is its order's, with a suffix.
    const orderReference = getReference(reading).replace(/[_*].*/, '');
    const order = orderReference
      ? ordersByReference.get(orderReference)
      : undefined;
    if (order?.reason === 'closed') {
      refundedOrders.add(order);
    } else if (!order || order === reading) {
      const key = getPurchaseKey(row);
      unmatchedRefundCounts.set(key, (unmatchedRefundCounts.get(key) ?? 0) + 1);
    }
  }

  for (const order of closedOrders) {
    const key = getPurchaseKey(order.row);
    const refundCount = unmatchedRefundCounts.get(key) ?? 0;
    if (refundCount > 0 && !refundedOrders.has(order)) {
      refundedOrders.add(order);
      unmatchedRefundCounts.set(key, refundCount - 1);
    }
  }
  return refundedOrders;
}
