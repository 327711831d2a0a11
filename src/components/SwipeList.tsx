import {
  createContext,
  useContext,
  useState,
  type ComponentProps,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {SwipeRow as UntypedSwipeRow} from 'react-native-swipe-list-view';
import {useRefreshControl} from '../hooks/useRefreshControl';
import type {QueryResult} from '../state/queries';
import {AppText} from './AppText';
import {QueryPlaceholder} from './QueryPlaceholder';
import {ScreenFrame} from './Screen';

// The library's types omit `children`.
const SwipeRow = UntypedSwipeRow as unknown as ComponentType<
  PropsWithChildren<ComponentProps<typeof UntypedSwipeRow>>
>;

const ACTIVATION_DISTANCE = 96;
// About one viewport of cards.
const INITIAL_CARD_COUNT = 7;

const styles = StyleSheet.create({content: {padding: 12, gap: 6}});

/** Lets a row stop its list from scrolling during a swipe. */
const ScrollControlContext = createContext<
  ((isEnabled: boolean) => void) | undefined
>(undefined);

interface SwipeAction {
  label: string;
  onActivate(): void;
}

interface CardProps extends PropsWithChildren {
  /** Runs on a swipe to the right. */
  positiveAction?: SwipeAction;
  /** Runs on a swipe to the left. */
  negativeAction?: SwipeAction;
}

/** A card that acts when it is released past a distance. It must also show each action as a button. */
export const SwipeCard = ({
  positiveAction,
  negativeAction,
  children,
}: CardProps): ReactElement => (
  <SwipeRow
    disableRightSwipe={!positiveAction}
    disableLeftSwipe={!negativeAction}
    stopLeftSwipe={ACTIVATION_DISTANCE * 1.3}
    stopRightSwipe={-ACTIVATION_DISTANCE * 1.3}
    directionalDistanceChangeThreshold={10}
    closeOnRowPress={false}
    recalculateHiddenLayout
    setScrollEnabled={useContext(ScrollControlContext)}
    swipeGestureEnded={(_key, {translateX}) => {
      if (translateX >= ACTIVATION_DISTANCE) {
        positiveAction?.onActivate();
      } else if (translateX <= -ACTIVATION_DISTANCE) {
        negativeAction?.onActivate();
      }
    }}>
    <View aria-hidden className="flex-1 flex-row overflow-hidden rounded-xl">
      <View className="flex-1 justify-center bg-positive-tint px-4">
        <AppText color="positive" isBold>
          {positiveAction?.label}
        </AppText>
      </View>
      <View className="flex-1 items-end justify-center bg-negative-tint px-4">
        <AppText color="negative" isBold>
          {negativeAction?.label}
        </AppText>
      </View>
    </View>
    <View className="rounded-card bg-card px-4 py-1.5">{children}</View>
  </SwipeRow>
);

interface ListProps<Item> {
  result: QueryResult<unknown>;
  items: Item[];
  renderCard(item: Item, index: number): ReactElement | null;
  /** Shown after the last card. */
  listFooter?: ReactElement | null;
  emptyState: ReactElement;
  footer?: ReactNode;
}

/** A screen that is a list of `SwipeCard`s. */
export const SwipeList = <Item extends {id: string}>({
  result,
  items,
  renderCard,
  listFooter,
  emptyState,
  footer,
}: ListProps<Item>): ReactElement => {
  const refreshControl = useRefreshControl(result);
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  return (
    <ScreenFrame result={result} footer={footer}>
      <ScrollControlContext value={setIsScrollEnabled}>
        <FlatList
          data={items}
          renderItem={({item, index}) => renderCard(item, index)}
          initialNumToRender={INITIAL_CARD_COUNT}
          ListFooterComponent={listFooter}
          scrollEnabled={isScrollEnabled}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          refreshControl={refreshControl}
          ListEmptyComponent={
            <View>
              {result.data ? emptyState : <QueryPlaceholder result={result} />}
            </View>
          }
        />
      </ScrollControlContext>
    </ScreenFrame>
  );
};
