import type {ChildSummary} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';

/** Warns that the child could not spend `amountPaise` in one payment. */
export const PaymentLimitNotice = ({
  child,
  amountPaise,
  className,
}: {
  child: ChildSummary;
  amountPaise: number;
  className?: string;
}): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {perTxnCapPaise} = child.limits;
  if (amountPaise <= perTxnCapPaise) {
    return null;
  }
  return (
    <Notice
      className={className}
      message={t('limits.overNotice', {
        name: child.user.displayName,
        perTxnCapPaise,
      })}>
      <Button
        variant="text"
        isCompact
        className="-my-2"
        label={t('titles.LimitsForm')}
        onPress={() =>
          navigation.navigate('LimitsForm', {childUserId: child.user.id})
        }
      />
    </Notice>
  );
};
