import {formatRupees, type ChildSummary, type DeclineCode} from '@potli/common';
import {CommonActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {getDeclineDestination} from '../../routes/destinations';
import {useAccount, useUser} from '../../state/session';

/** The account that pays for a purchase: that of `child`, or else the wallet. */
export const PayerCard = ({
  child,
}: {
  child: ChildSummary | undefined;
}): ReactElement => {
  const {t} = useTranslation();
  const {balancePaise} = useAccount();
  const isOwnAccount = useUser().id === child?.user.id;
  if (!child) {
    return (
      <Card>
        <DetailRow
          label={t('wallet.current')}
          value={formatRupees(balancePaise)}
          isBold
        />
      </Card>
    );
  }

  const name = child.user.displayName;
  return (
    <Card>
      <DetailRow
        label={
          isOwnAccount ? t('child.ownBalance') : t('metal.paidByChild', {name})
        }
        value={formatRupees(child.account.balancePaise)}
        isBold
      />
      <DetailRow
        label={isOwnAccount ? t('limits.own') : t('limits.title')}
        value={t('limits.summary', child.limits)}
      />
    </Card>
  );
};

/** Replaces the main button while the child's account would refuse a purchase of `totalPaise`. */
export const PurchaseRefusalFooter = ({
  child,
  declineCode,
  totalPaise,
}: {
  child: ChildSummary;
  declineCode: DeclineCode;
  totalPaise: number;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name, params} = getDeclineDestination(declineCode, child.user.id);
  const message = t('metal.refused', {
    context: declineCode,
    replace: {
      totalPaise,
      perTxnCapPaise: child.limits.perTxnCapPaise,
      remainingPaise: Math.max(
        child.limits.dailyCapPaise - child.dailyCapUsedPaise,
        0,
      ),
      shortfallPaise: totalPaise - child.account.balancePaise,
    },
  });

  return (
    <>
      <Notice tone="warning" message={message} />
      {useUser().role === 'parent' && (
        <Button
          label={t(`declineFixes.${declineCode}`)}
          onPress={() =>
            navigation.dispatch(CommonActions.navigate(name, params))
          }
        />
      )}
    </>
  );
};
