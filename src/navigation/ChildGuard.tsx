import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/EmptyState';
import {getChildUserId} from '../hooks/useSubjectUserId';
import {useChildren} from '../state/session';

/** Replaces a screen whose `childUserId` has left the family, so no screen handles that itself. */
export const ChildGuard = ({
  params,
  children,
}: {
  params?: object;
  children: ReactElement;
}): ReactElement => {
  const {t} = useTranslation();
  const childIds = useChildren().map(child => child.user.id);
  const childUserId = getChildUserId(params);
  if (childUserId && !childIds.includes(childUserId)) {
    return <EmptyState icon="account-off" title={t('family.childDeleted')} />;
  }
  return children;
};
