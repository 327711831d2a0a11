import {
  decidePayment,
  findProhibitedGroup,
  isOverridable,
  type DeclineCode,
  type LedgerEntry,
} from '@potli/common';
import {CommonActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {describeOverridePayment} from '../../presentation/cardText';
import {getDeclineDestination} from '../../routes/destinations';
import {useChild, useParentOverview, useUser} from '../../state/session';
import {AddShortfallButton} from '../wallet/AddShortfallButton';
import {GrantOverrideButton, RequestOverrideButton} from './DeclineButtons';
import {OverrideNotice} from './OverrideNotice';

interface Props {
  childUserId: string;
  entry: LedgerEntry;
}

/** Opens the screen on which a parent removes the cause for good. */
const ParentFixButton = ({
  childUserId,
  entry,
  declineCode,
}: Props & {declineCode: DeclineCode}): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {outstandingPaise} = useParentOverview();
  if (declineCode === 'card_suspended') {
    return <AddShortfallButton shortfallPaise={outstandingPaise} />;
  }
  if (findProhibitedGroup(entry.merchantCategoryCode)) {
    return null;
  }
  const payment = describeOverridePayment({
    ...entry,
    amountPaise: -entry.amountPaise,
  });
  const {name, params} = getDeclineDestination(
    declineCode,
    childUserId,
    t('override.declinedPayment', {payment}),
  );
  return (
    <Button
      variant={isOverridable(declineCode) ? 'text' : 'primary'}
      label={t(`declineFixes.${declineCode}`)}
      onPress={() => navigation.dispatch(CommonActions.navigate(name, params))}
    />
  );
};

/** What would happen to a declined payment now, and the way forward for the reader. */
export const DeclineAdvice = ({childUserId, entry}: Props): ReactElement => {
  const {t} = useTranslation();
  const child = useChild(childUserId);
  const isChild = useUser().role === 'child';
  const options = {
    context: isChild ? 'child' : undefined,
    replace: {name: child.user.displayName},
  } as const;
  const override = child.limitOverrides.find(
    ({declinedTransactionId}) => declinedTransactionId === entry.id,
  );
  const {declineCode} = decidePayment(
    child,
    {...entry, amountPaise: -entry.amountPaise},
    child.limitOverrides,
  );

  if (entry.retryTransactionId) {
    return <Notice tone="positive" message={t('override.paidLater')} />;
  }
  if (entry.declineCode === 'card_closed') {
    return <Notice message={t('declineAdvice.card_closed', options)} />;
  }
  if (override && (isChild || override.status === 'approved')) {
    return <OverrideNotice override={override} />;
  }
  if (declineCode === null) {
    return (
      <Notice tone="positive" message={t('declineAdvice.resolved', options)} />
    );
  }
  const adviceCode = findProhibitedGroup(entry.merchantCategoryCode)
    ? 'prohibited'
    : declineCode;
  return (
    <Card>
      <AppText variant="label">
        {t(`declineAdvice.${adviceCode}`, options)}
      </AppText>
      {override?.reason ? (
        <HintText>
          {t('override.childSays', {
            ...options.replace,
            reason: override.reason,
          })}
        </HintText>
      ) : null}
      {isOverridable(declineCode) && isChild && (
        <RequestOverrideButton entry={entry} />
      )}
      {isOverridable(declineCode) && !isChild && (
        <GrantOverrideButton child={child} entry={entry} />
      )}
      {!isChild && (
        <ParentFixButton
          childUserId={childUserId}
          entry={entry}
          declineCode={declineCode}
        />
      )}
    </Card>
  );
};
