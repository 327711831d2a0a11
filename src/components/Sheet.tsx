import {useIsFocused} from '@react-navigation/native';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  View,
  type ModalProps,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsLocked} from '../state/appLock';
import {ThemeScope} from '../theme/ThemeScope';
import {AppText} from './AppText';
import {IconButton} from './Button';
import {DraggablePanel} from './DraggablePanel';
import {KeyboardInset} from './KeyboardInset';

interface Props extends PropsWithChildren {
  title: string;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
}

const sheetDismissers = new Set<() => Promise<void>>();

/** Hides the visible sheets, and resolves when they are gone. Navigating under a presented Modal can freeze iOS. */
export async function dismissSheets(): Promise<void> {
  await Promise.all([...sheetDismissers].map(dismissSheet => dismissSheet()));
}

function useDismissal(
  canShow: boolean,
): Pick<ModalProps, 'visible' | 'onDismiss'> {
  const [isDismissed, setIsDismissed] = useState(false);
  const resolveRef = useRef<() => void>(undefined);
  const visible = canShow && !isDismissed;

  useEffect(() => {
    async function dismissSheet(): Promise<void> {
      setIsDismissed(true);
      // Only iOS calls `onDismiss`.
      if (Platform.OS === 'ios') {
        await new Promise<void>(resolve => {
          resolveRef.current = resolve;
        });
      }
    }
    if (visible) {
      sheetDismissers.add(dismissSheet);
    }
    return () => void sheetDismissers.delete(dismissSheet);
  }, [visible]);
  useEffect(() => () => resolveRef.current?.(), []);

  return {visible, onDismiss: () => resolveRef.current?.()};
}

/** A bottom sheet, open while it is mounted. */
export const Sheet = ({
  title,
  footer,
  onClose,
  children,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  // A modal is a window of its own, which would cover the lock screen or a newer screen.
  const isLocked = useIsLocked();
  const isFocused = useIsFocused();
  const modalProps = useDismissal(isFocused && !isLocked);
  // A keyboard that is already open sends no event to the new window, and would cover it.
  useEffect(() => Keyboard.dismiss(), []);
  const header = (
    <View className="flex-row items-center pb-1 pl-4 pr-2">
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      <IconButton
        icon="close"
        color="secondary"
        label={t('actions.close')}
        onPress={onClose}
      />
    </View>
  );
  return (
    <Modal
      {...modalProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <GestureHandlerRootView>
        <ThemeScope>
          <View className="flex-1 bg-scrim" style={{paddingTop: top}}>
            <KeyboardInset>
              <Pressable
                accessible={false}
                className="min-h-4 flex-1"
                onPress={() =>
                  Keyboard.isVisible() ? Keyboard.dismiss() : onClose()
                }
              />
              <DraggablePanel header={header} onDismiss={onClose}>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-3 px-4 pb-4">
                  {children}
                </ScrollView>
                {footer ? (
                  <View className="gap-2 px-4 pb-3 pt-2">{footer}</View>
                ) : null}
              </DraggablePanel>
            </KeyboardInset>
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
};
