import {useEffect, useEffectEvent} from 'react';
import {View, type ModalProps} from 'react-native';

/** Replaces the preset's Modal, which never calls `onDismiss`. As on iOS, that follows `visible` becoming false. */
export const FakeModal = ({children, ...modalProps}: ModalProps) => {
  const {visible, onDismiss} = modalProps;
  const handleDismiss = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible) {
      handleDismiss();
    }
  }, [visible]);
  return visible ? <View {...modalProps}>{children}</View> : null;
};
