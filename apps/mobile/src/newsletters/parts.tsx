import type { Message } from '@daybrief/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { Badge } from '../components';

export const STATUS_NAMES = { waiting: 'Waiting', told: 'Told', code: 'Confirmation', set_aside: 'Set aside' };
const BADGES = { waiting: 'accent', told: 'tint', code: 'tint', set_aside: 'danger' } as const;

export function StatusBadge({ status }: Pick<Message, 'status'>) {
  return <Badge label={STATUS_NAMES[status]} kind={BADGES[status]} />;
}

export function age(receivedAt: string, now: Date): string {
  const isNew = now.getTime() - Date.parse(receivedAt) < millisecondsInMinute;
  return isNew ? 'Just now' : formatDistanceStrict(receivedAt, now, { addSuffix: true });
}
