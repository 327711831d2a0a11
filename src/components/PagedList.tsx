import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import type {PagedResult} from '../hooks/usePagedQuery';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {Button} from './Button';
import {GroupHeading} from './Card';
import {QueryPlaceholder, Spinner} from './QueryPlaceholder';
import {ScreenFrame} from './Screen';

interface Props<Item> {
  result: PagedResult<Item>;
  renderRow(item: Item): ReactElement;
  /** Consecutive items with one title share a card under that heading. */
  getGroupTitle?(item: NoInfer<Item>): string;
  header?: ReactNode;
  /** Shown after the last row. */
  listFooter?: ReactNode;
  emptyState: ReactElement | null;
  footer?: ReactNode;
  /** Each new positive value scrolls the first rows into view. */
  scrollRequestId?: number;
}

// The end of the header stays visible above the rows.
const SCROLL_MARGIN = 240;

const styles = StyleSheet.create({content: {padding: 12}});

const NextPageStatus = ({
  result,
}: {
  result: PagedResult<unknown>;
}): ReactElement | null => {
  const {t} = useTranslation();
  if (result.nextPageError) {
    return (
      <Button
        variant="text"
        label={t('errors.loadMore')}
        onPress={result.loadNextPage}
      />
    );
  }
  return result.hasNextPage ? <Spinner /> : null;
};

/** A screen that is one virtualized, paged list. */
export const PagedList = <Item extends {id: string}>({
  result,
  renderRow,
  getGroupTitle,
  header,
  listFooter,
  emptyState,
  footer,
  scrollRequestId = 0,
}: Props<Item>): ReactElement => {
  const listRef = useRef<FlatList<Item>>(null);
  const headerHeightRef = useRef(0);
  const shouldScrollRef = useRef(false);
  const refreshControl = useRefreshControl(result);
  const items = result.data ?? [];

  function scrollToRows(): void {
    if (shouldScrollRef.current) {
      listRef.current?.scrollToOffset({
        offset: headerHeightRef.current - SCROLL_MARGIN,
      });
    }
  }

  // The rows can arrive after the request, so it stays pending until the user scrolls.
  useEffect(() => {
    shouldScrollRef.current = scrollRequestId > 0;
    scrollToRows();
  }, [scrollRequestId]);

  function renderItem({
    item,
    index,
  }: {
    item: Item;
    index: number;
  }): ReactElement {
    const title = getGroupTitle?.(item);
    const isInGroup = (other: Item | undefined): boolean =>
      other !== undefined && getGroupTitle?.(other) === title;
    const isFirst = !isInGroup(items[index - 1]);
    const isLast = !isInGroup(items[index + 1]);
    return (
      <View className="gap-2">
        {isFirst && title ? <GroupHeading title={title} /> : null}
        <View
          className={`bg-card px-4 ${isFirst ? 'rounded-t-card pt-1.5' : ''} ${isLast ? 'mb-3 rounded-b-card pb-1.5' : ''}`}>
          {renderRow(item)}
        </View>
      </View>
    );
  }

  return (
    <ScreenFrame result={result} footer={footer}>
      <FlatList
        ref={listRef}
        onContentSizeChange={scrollToRows}
        onScrollBeginDrag={() => {
          shouldScrollRef.current = false;
        }}
        data={items}
        renderItem={renderItem}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        onEndReached={result.nextPageError ? undefined : result.loadNextPage}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          header ? (
            <View
              className="gap-3 pb-3"
              onLayout={({nativeEvent}) => {
                headerHeightRef.current = nativeEvent.layout.height;
              }}>
              {header}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <View>
            {result.data ? emptyState : <QueryPlaceholder result={result} />}
          </View>
        }
        ListFooterComponent={
          <View>
            <NextPageStatus result={result} />
            {listFooter}
          </View>
        }
      />
    </ScreenFrame>
  );
};
