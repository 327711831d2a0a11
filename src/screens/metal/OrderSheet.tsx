import {
  needsTradeApproval,
  type MetalOrder,
  type MetalPrice,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {MoneyActionButton} from '../../components/WriteButton';
import {usePressCooldown} from '../../context/PressCooldownContext';
import {describeMetalOrder} from '../../presentation/descriptions';
import {getFirstName} from '../../presentation/formatters';
import {getServerDate} from '../../services/api/serverTime';
import {useChild, useUser} from '../../state/session';
import {OrderPreview} from './TradeBreakdown';

interface Props {
  order: MetalOrder;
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
  const name = getFirstName(useChild(childUserId).user.name);
  return (
    <Notice
      message={
        isRequest
          ? t('metal.requestNotice', {name, order: describeMetalOrder(order)})
          : t(`tradeSides.${order.side}.childNotice`, {name})
      }
    />
  );
};

/** Shows the whole breakdown beside the button that commits to it. */
export const OrderSheet = ({
  order,
  quote,
  childUserId,
  isRequest,
  onConfirm,
  onClose,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const {role, dob} = useUser();
  const {startCooldown} = usePressCooldown();
  const needsApproval =
    role === 'child' && needsTradeApproval(dob, getServerDate());
  const confirmButton = (
    <MoneyActionButton
      label={
        needsApproval ? t('metal.ask') : t(`tradeSides.${order.side}.confirm`)
      }
      onPress={() => {
        startCooldown();
        onConfirm();
      }}
    />
  );
  return (
    <Sheet title={t('metal.review')} footer={confirmButton} onClose={onClose}>
      <OrderPreview order={order} quote={quote} />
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
