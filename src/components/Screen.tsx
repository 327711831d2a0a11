import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRefreshControl} from '../hooks/useRefreshControl';
import type {QueryResult} from '../state/queries';
import {StatusBanners} from './StatusBanners';

export interface ScreenFrameProps extends PropsWithChildren {
  /** The screen's main read. It gives the "last updated" time and pull to refresh. */
  result?: QueryResult<unknown>;
  /** Stays visible above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** The banners, the footer and the safe area around a screen's scrolling content. */
export const ScreenFrame = ({
  result,
  footer,
  children,
}: ScreenFrameProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  return (
    <View
      className={`flex-1 ${footer ? 'bg-card' : 'bg-page'}`}
      style={{
        paddingBottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      <StatusBanners fetchedAtMs={result?.fetchedAtMs} />
      <View className="flex-1 bg-page">{children}</View>
      {footer ? (
        <View className="gap-2 border-t border-border p-3">{footer}</View>
      ) : null}
    </View>
  );
};

export const Screen = ({
  result,
  footer,
  children,
}: ScreenFrameProps): ReactElement => {
  const refreshControl = useRefreshControl(result);
  return (
    <ScreenFrame result={result} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}>
        <View className="gap-3 p-3">{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
};
