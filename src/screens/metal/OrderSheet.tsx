import {
  needsTradeApproval,
  type MetalOrder,
  type MetalPrice,
  type TradeAmounts,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {MoneyActionButton} from '../../components/WriteButton';
import {describeMetalOrder} from '../../presentation/metalText';
import {getServerDate} from '../../services/api/serverTime';
import {useChild, useUser} from '../../state/session';
import {OrderPreview} from './TradeBreakdown';

interface Props {
  order: MetalOrder;
  amounts: TradeAmounts;
  quote: MetalPrice;
  childUserId: string | undefined;
  /** True when the parent confirms a child's request. */
  isRequest: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Says whose money a parent's trade for a child uses. */
const ChildTradeNotice = ({
  order,
  childUserId,
  isRequest,
}: Pick<Props, 'order' | 'isRequest'> & {
  childUserId: string;
}): ReactElement => {
  const {t} = useTranslation();
  const {displayName: name, dob} = useChild(childUserId).user;
  const context = needsTradeApproval(dob, getServerDate())
    ? 'needsApproval'
    : undefined;
  return (
    <Notice
      message={
        isRequest
          ? describeMetalOrder('reviewed', order, name)
          : t(`tradeSides.${order.side}.childNotice`, {
              context,
              replace: {name},
            })
      }
    />
  );
};

/** Shows the whole breakdown beside the button that commits to it. */
export const OrderSheet = ({
  order,
  amounts,
  quote,
  childUserId,
  isRequest,
  onConfirm,
  onClose,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const {role, dob} = useUser();
  const needsApproval =
    role === 'child' && needsTradeApproval(dob, getServerDate());
  // Cancel is lowest, under the button that opened the sheet, so a double tap confirms nothing.
  const footer = (
    <>
      <MoneyActionButton
        label={
          needsApproval ? t('metal.ask') : t(`tradeSides.${order.side}.confirm`)
        }
        onPress={onConfirm}
      />
      <Button variant="text" label={t('actions.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('metal.review')} footer={footer} onClose={onClose}>
      <OrderPreview side={order.side} amounts={amounts} quote={quote} />
      {role === 'parent' && childUserId ? (
        <ChildTradeNotice
          order={order}
          childUserId={childUserId}
          isRequest={isRequest}
        />
      ) : null}
    </Sheet>
  );
};
