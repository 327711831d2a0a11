import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSetToast, useToast} from '../state/toast';
import {AppText, HintText} from './AppText';
import {Confetti} from './Confetti';
import {IconCircle} from './Icon';
import {Logo} from './Logo';

const VISIBLE_MS = 4_000;
const SUCCESS_ICON_STYLE = {icon: 'check-bold', color: 'positive'} as const;
const WARNING_ICON_STYLE = {icon: 'alert', color: 'warning'} as const;

/** A short message over the header. Touches pass through it. */
export const Toast = (): ReactElement | null => {
  const {top} = useSafeAreaInsets();
  const toast = useToast();
  const setToast = useSetToast();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.title);
      const timer = setTimeout(() => setToast(null), VISIBLE_MS);
      return () => clearTimeout(timer);
    }
  }, [setToast, toast]);

  const iconStyle =
    toast?.iconStyle ?? (toast?.tone ? WARNING_ICON_STYLE : SUCCESS_ICON_STYLE);
  return (
    toast && (
      <View
        key={toast.id}
        className="pointer-events-none absolute left-2 right-2"
        style={{top: top + 4}}>
        {toast.tone === 'celebration' && <Confetti />}
        <View
          role="status"
          className={`flex-row items-center gap-3 rounded-2xl border-2 bg-card px-3 py-2 ${toast.tone ? 'border-accent' : 'border-link-edge'}`}>
          {toast.tone === 'celebration' ? (
            <Logo size={44} />
          ) : (
            <IconCircle
              icon={iconStyle.icon}
              color={iconStyle.color}
              size={36}
            />
          )}
          <View className="flex-1">
            <AppText isBold>{toast.title}</AppText>
            {toast.body ? <HintText>{toast.body}</HintText> : null}
          </View>
        </View>
      </View>
    )
  );
};
