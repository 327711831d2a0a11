import type {NotificationKind} from '@potli/common';
import type {AlertGroup} from '../services/storedFormats';
import type {IconName, Tone} from '../theme/theme';

interface NotificationStyle {
  icon: IconName;
  color: Tone;
  group: AlertGroup;
}

export const NOTIFICATION_STYLES: Record<NotificationKind, NotificationStyle> =
  {
    unknown: {icon: 'bell', color: 'link', group: 'money'},
    child_joined: {icon: 'account-check', color: 'positive', group: 'money'},
    child_device_joined: {
      icon: 'account-check',
      color: 'positive',
      group: 'money',
    },
    parent_joined: {icon: 'account-check', color: 'positive', group: 'money'},
    family_joined: {icon: 'account-check', color: 'positive', group: 'money'},
    parent_left: {icon: 'account-minus', color: 'warning', group: 'money'},
    parent_signed_in: {icon: 'cellphone-key', color: 'warning', group: 'money'},
    phone_changed: {icon: 'phone', color: 'warning', group: 'money'},
    topup_succeeded: {icon: 'wallet-plus', color: 'positive', group: 'money'},
    topup_failed: {icon: 'alert-circle', color: 'negative', group: 'money'},
    transfer_received: {icon: 'cash-plus', color: 'positive', group: 'money'},
    transfer_returned: {icon: 'cash-minus', color: 'warning', group: 'money'},
    money_requested: {icon: 'hand-coin', color: 'link', group: 'money'},
    money_request_rejected: {
      icon: 'hand-coin',
      color: 'warning',
      group: 'money',
    },
    allowance_paid: {icon: 'calendar-check', color: 'positive', group: 'money'},
    allowance_skipped: {
      icon: 'calendar-alert',
      color: 'warning',
      group: 'money',
    },
    allowance_delayed: {
      icon: 'calendar-clock',
      color: 'warning',
      group: 'money',
    },
    allowance_shortfall: {icon: 'wallet', color: 'warning', group: 'money'},
    task_created: {icon: 'clipboard-plus', color: 'link', group: 'tasks'},
    task_updated: {icon: 'clipboard-edit', color: 'link', group: 'tasks'},
    task_deleted: {icon: 'clipboard-remove', color: 'link', group: 'tasks'},
    task_submitted: {icon: 'clipboard-check', color: 'link', group: 'tasks'},
    task_approved: {icon: 'star', color: 'positive', group: 'tasks'},
    task_rejected: {icon: 'clipboard-alert', color: 'warning', group: 'tasks'},
    task_expired: {icon: 'clock-alert', color: 'warning', group: 'tasks'},
    tasks_paused: {icon: 'beach', color: 'warning', group: 'tasks'},
    tasks_resumed: {icon: 'clipboard-text', color: 'link', group: 'tasks'},
    quiz_completed: {icon: 'school', color: 'link', group: 'tasks'},
    quiz_reward_paid: {icon: 'star', color: 'positive', group: 'tasks'},
    quiz_reward_rejected: {icon: 'school', color: 'warning', group: 'tasks'},
    jar_created: {icon: 'piggy-bank', color: 'link', group: 'saving'},
    jar_updated: {icon: 'piggy-bank', color: 'link', group: 'saving'},
    jar_closed: {icon: 'piggy-bank', color: 'link', group: 'saving'},
    jar_deposited: {icon: 'piggy-bank', color: 'positive', group: 'saving'},
    jar_withdrawn: {icon: 'piggy-bank', color: 'warning', group: 'saving'},
    jar_transferred: {icon: 'piggy-bank', color: 'link', group: 'saving'},
    jar_purchased: {icon: 'trophy', color: 'positive', group: 'saving'},
    jar_match_offered: {icon: 'hand-heart', color: 'positive', group: 'saving'},
    jar_match_withdrawn: {
      icon: 'hand-heart',
      color: 'warning',
      group: 'saving',
    },
    jar_goal_reached: {icon: 'trophy', color: 'positive', group: 'saving'},
    metal_traded: {icon: 'gold', color: 'warning', group: 'saving'},
    metal_trade_failed: {icon: 'gold', color: 'negative', group: 'saving'},
    metal_requested: {icon: 'gold', color: 'link', group: 'saving'},
    metal_request_rejected: {icon: 'gold', color: 'warning', group: 'saving'},
    card_approved: {icon: 'credit-card', color: 'link', group: 'spending'},
    card_declined: {icon: 'cancel', color: 'negative', group: 'spending'},
    card_check_declined: {icon: 'cancel', color: 'negative', group: 'spending'},
    card_collected: {icon: 'credit-card', color: 'warning', group: 'spending'},
    override_requested: {icon: 'hand-wave', color: 'warning', group: 'money'},
    override_approved: {
      icon: 'credit-card-check',
      color: 'positive',
      group: 'money',
    },
    override_rejected: {
      icon: 'credit-card-off',
      color: 'warning',
      group: 'money',
    },
    override_cancelled: {
      icon: 'credit-card-off',
      color: 'warning',
      group: 'money',
    },
    card_adjusted: {icon: 'credit-card', color: 'link', group: 'spending'},
    card_reversed: {icon: 'undo', color: 'positive', group: 'spending'},
    card_refunded: {icon: 'undo', color: 'positive', group: 'spending'},
    limits_changed: {icon: 'tune', color: 'link', group: 'spending'},
    account_frozen: {icon: 'snowflake', color: 'link', group: 'spending'},
    account_unfrozen: {icon: 'lock-open', color: 'positive', group: 'spending'},
  };
