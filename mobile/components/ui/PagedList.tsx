import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ServerList } from '../../hooks/records';
import { useLocale } from '../../i18n/useLocale';
import { useTheme } from '../../theme/useTheme';
import { Banner } from './Banner';
import { List } from './List';
import { LoadFailure } from './LoadFailure';
import { ScrollBody } from './ScrollBody';
import { SkeletonCards } from './SkeletonCards';

interface PagedListProps<Item> extends ServerList<Item> {
  renderItem: (item: Item, index: number) => ReactNode;
  /** Tells rows of different shapes apart, such as headings and cards. */
  getItemType?: (item: Item) => string;
  /** Joins the rows into one card, with a rule between them. */
  joined?: boolean;
  empty: ReactNode;
}

function joinedRowClasses(index: number, count: number): string {
  const top = index === 0 ? 'rounded-t-card border-t' : '';
  const bottom = index === count - 1 ? 'rounded-b-card' : '';
  return `mx-4 overflow-hidden border-x border-b border-line bg-card ${top} ${bottom}`;
}

/** Lets a refresh under way finish first: cancelling it would lose the new rows that it brings. */
async function loadMore(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage || query.isFetchingNextPage) return;
  if (query.isFetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

/** A list from the server in each of its states: loading, failed, empty and filled. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  getItemType,
  joined = false,
  empty,
}: PagedListProps<Item>): ReactNode {
  // `query` is a new object at each render, so the list is given only what it needs of it.
  const { refetch } = query;
  const refresh = (): Promise<unknown> => refetch();
  const pages = 'hasNextPage' in query ? query : undefined;

  if (!items) {
    return (
      <ScrollBody>
        {query.error ? (
          <LoadFailure error={query.error} onRetry={refresh} />
        ) : (
          <SkeletonCards compact count={4} />
        )}
      </ScrollBody>
    );
  }
  if (items.length === 0) return <ScrollBody onRefresh={refresh}>{empty}</ScrollBody>;

  return (
    <List
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={getItemType}
      renderItem={({ item, index }) => (
        <View className={joined ? joinedRowClasses(index, items.length) : 'px-4 pb-2'}>
          {renderItem(item, index)}
        </View>
      )}
      onRefresh={refresh}
      onEndReached={pages && (() => void loadMore(pages))}
      ListFooterComponent={pages && <NextPage query={pages} />}
    />
  );
}

function NextPage({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t, explain } = useLocale();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.action} className="py-4" />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View className="px-4 pb-3">
      <Banner
        tone="amber"
        icon="cloud-offline-outline"
        title={explain(query.error)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void loadMore(query) }}
      />
    </View>
  );
}
