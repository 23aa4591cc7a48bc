import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, useDeferredValue, useEffect } from "react";
import { FlatList, Platform, StyleSheet } from "react-native";
import { isUnreachable, messageOf } from "../api/failure";
import { Button } from "../ui/Button";
import { LoadingState } from "../ui/LoadingState";
import { Notice } from "../ui/Notice";
import { layout, space } from "../ui/theme";
import { Loaded } from "./Loaded";

type Pages<Page> = UseInfiniteQueryResult<Page[]> & { loadMore: () => void };

type Props<Page, Item> = {
  query: Pages<Page>;
  itemsOf: (pages: Page[]) => Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement | null;
  /** Scrolls with the list, and is there even when nothing has loaded. */
  header?: ReactElement | null;
  columns?: number;
};

/** A list too short to scroll never reports that its end was reached. */
const ENOUGH_TO_SCROLL = 6;
const A_SCREENFUL = 10;

function NextPage({ query }: { query: Pages<unknown> }): ReactElement | null {
  if (query.isFetchingNextPage) return <LoadingState label="Loading more" />;
  if (!query.error) return <Button variant="quiet" label="Show earlier" onPress={query.loadMore} />;
  const action = { label: "Try again", onPress: query.loadMore };
  return isUnreachable(query.error) ? (
    <Notice message="Earlier ones need a connection." action={action} />
  ) : (
    <Notice kind="error" message={messageOf(query.error)} action={action} />
  );
}

/** Fills a `Screen` that has `scroll={false}` and no padding. */
export function PagedList<Page, Item>({
  query,
  itemsOf,
  keyOf,
  renderItem,
  empty,
  header,
  columns = 1,
}: Props<Page, Item>): ReactElement | null {
  const items = itemsOf(query.data ?? []);

  useEffect(() => {
    if (items.length < ENOUGH_TO_SCROLL && !query.error && !query.isFetching) query.loadMore();
  });

  // Saved rows take longer to draw than a tap should wait, so their screen opens first.
  const opened = useDeferredValue(true, false);
  if (!opened) return null;

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      numColumns={columns}
      columnWrapperStyle={columns > 1 ? styles.row : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={query.hasNextPage ? <NextPage query={query} /> : null}
      onEndReached={() => !query.error && query.loadMore()}
      initialNumToRender={Math.ceil(A_SCREENFUL / columns)}
      windowSize={7}
      // A browser measures a covered screen's rows as empty, and the list would come back blank.
      disableVirtualization={Platform.OS === "web"}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { outlineOffset: -2 },
  content: { flexGrow: 1, gap: space.md, padding: layout.gutter, paddingTop: space.sm },
  row: { gap: space.md },
});
