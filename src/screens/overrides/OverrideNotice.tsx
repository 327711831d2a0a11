import {
  getBlockCode,
  type ChildSummary,
  type LimitOverride,
  type Role,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {useDisclosure} from '../../hooks/useDisclosure';
import {i18n} from '../../i18n/i18n';
import {
  describeOverridePayment,
  describeOverrideTerms,
} from '../../presentation/cardText';
import {joinLines} from '../../presentation/formatters';
import {overrideApi} from '../../services/api/limitOverrides';
import {useChild, useUser} from '../../state/session';
import type {Tone} from '../../theme/theme';

function describeOverrideState(
  override: LimitOverride,
  child: ChildSummary,
  role: Role,
): {message: string; tone: Tone} {
  const options = {
    context: role === 'child' ? 'child' : undefined,
    replace: {...override, name: child.user.displayName},
  } as const;
  if (override.status === 'open') {
    return {message: i18n.t('override.waiting'), tone: 'link'};
  }
  const blockCode = getBlockCode(child, {
    amountPaise: override.amountPaise,
    channel: null,
  });
  const refusalText = blockCode
    ? i18n.t(`refusals.${blockCode}`)
    : override.shortfallPaise > 0 && i18n.t('override.short', options);
  return {
    message: joinLines(
      refusalText ||
        i18n.t(
          override.declinedTransactionId
            ? 'override.canRetry'
            : 'override.canPay',
          options,
        ),
      describeOverrideTerms(override),
    ),
    tone: refusalText ? 'warning' : 'positive',
  };
}

/** The state of an override that is open or usable, with the button that cancels it. */
export const OverrideNotice = ({
  override,
}: {
  override: LimitOverride;
}): ReactElement => {
  const {t} = useTranslation();
  const child = useChild(override.childUserId);
  const {isOpen, openSheet, closeSheet} = useDisclosure();
  const payment = describeOverridePayment(override);
  return (
    <Notice {...describeOverrideState(override, child, useUser().role)}>
      <Button
        variant="text"
        isCompact
        className="-my-2"
        label={t('actions.cancel')}
        accessibilityLabel={t('request.cancelNamed', {title: payment})}
        onPress={openSheet}
      />
      {isOpen && (
        <ConfirmWriteSheet
          title={t('override.cancelTitle', {payment})}
          message={t('override.cancelMessage')}
          confirmLabel={t('override.cancelConfirm')}
          cancelLabel={t('override.keep')}
          request={overrideApi.cancelOverride(override.id)}
          onClose={closeSheet}
        />
      )}
    </Notice>
  );
};

export const ApprovedOverrides = ({
  child,
}: {
  child: ChildSummary;
}): ReactElement => (
  <>
    {child.limitOverrides
      .filter(({status}) => status === 'approved')
      .map(override => (
        <OverrideNotice key={override.id} override={override} />
      ))}
  </>
);
