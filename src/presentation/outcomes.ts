import type {ItemOutcome, Outcome} from '@potli/common';
import {i18n} from '../i18n/i18n';
import type {IconName, TextColor} from '../theme/theme';

export const OUTCOME_STYLES: Record<
  Outcome | 'unknown',
  {icon: IconName; color: TextColor}
> = {
  approved: {icon: 'check-circle', color: 'positive'},
  paid: {icon: 'check-circle', color: 'positive'},
  used: {icon: 'check-circle', color: 'positive'},
  covered: {icon: 'check-circle', color: 'positive'},
  rejected: {icon: 'close-circle', color: 'negative'},
  sent_back: {icon: 'undo', color: 'warning'},
  cancelled: {icon: 'minus-circle', color: 'secondary'},
  dismissed: {icon: 'minus-circle', color: 'secondary'},
  undone: {icon: 'undo', color: 'secondary'},
  expired: {icon: 'clock-outline', color: 'secondary'},
  failed: {icon: 'close-circle', color: 'negative'},
  unknown: {icon: 'minus-circle', color: 'secondary'},
};

export function describeOutcome({
  outcome,
  actorName,
}: Omit<ItemOutcome, 'id'>): string {
  return i18n.t(`outcomes.${outcome}`, {
    context: actorName ? 'named' : undefined,
    replace: {actorName},
  });
}

export function findOutcome(outcomes: ItemOutcome[], id: string): ItemOutcome {
  return (
    outcomes.find(outcome => outcome.id === id) ?? {
      id,
      outcome: 'unknown',
      actorName: null,
    }
  );
}
