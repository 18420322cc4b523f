import { Button, Card, Flex, Table, type TableProps } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import styles from './DataTable.module.css';
import { EmptyState } from './EmptyState';
import { QueryState, type QueryResult } from './QueryState';

interface DataTableProps<Row> extends Omit<TableProps<Row>, 'title'> {
  /** One sentence, or an `<EmptyState>` with the next action. */
  empty?: ReactNode;
  title?: ReactNode;
  extra?: ReactNode;
  /** Makes the row open this path. Also put a `<Link>` in it, for the keyboard. */
  getRowPath?(row: Row): string;
  children?: ReactNode;
}

/** A table in a card. Rows are keyed by `id` unless `rowKey` is set. */
export function DataTable<Row extends object>({
  empty,
  title,
  extra,
  getRowPath,
  children,
  ...tableProps
}: DataTableProps<Row>): ReactNode {
  const navigate = useNavigate();
  const hasRows = Boolean(tableProps.dataSource?.length);
  const emptyState =
    typeof empty === 'string' ? <EmptyState title={empty} /> : empty;
  const createRowProps: TableProps<Row>['onRow'] =
    getRowPath &&
    (row => ({
      className: styles.linkedRow,
      onClick: ({ target, currentTarget }) => {
        const element = target as Element;
        // React also bubbles events from a modal that the row renders in a portal.
        if (
          currentTarget.contains(element) &&
          !element.closest('a, button, input')
        ) {
          void navigate(getRowPath(row));
        }
      },
    }));
  return (
    <Card title={title} extra={extra} className={styles.card}>
      <Table<Row>
        rowKey="id"
        pagination={false}
        scroll={hasRows ? { x: true } : undefined}
        showHeader={hasRows}
        locale={{ emptyText: emptyState }}
        onRow={createRowProps}
        {...tableProps}
      />
      {children}
    </Card>
  );
}

/** From `api.useInfiniteQuery(method, path, init, CURSOR_PAGING)`. */
export interface PagedQuery<Row> extends QueryResult<{
  pages: { items: Row[] }[];
}> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isPlaceholderData: boolean;
  fetchNextPage(): unknown;
}

interface PagedTableProps<Row> extends Omit<DataTableProps<Row>, 'dataSource'> {
  query: PagedQuery<Row>;
}

export function PagedTable<Row extends object>({
  query,
  ...tableProps
}: PagedTableProps<Row>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryState query={query}>
      {({ pages }) => (
        <DataTable<Row>
          dataSource={pages.flatMap(page => page.items)}
          loading={query.isPlaceholderData}
          {...tableProps}
        >
          {query.hasNextPage && (
            <Flex justify="center" className={styles.footer}>
              <Button
                loading={query.isFetchingNextPage}
                onClick={() => query.fetchNextPage()}
              >
                {t('common.loadMore')}
              </Button>
            </Flex>
          )}
        </DataTable>
      )}
    </QueryState>
  );
}
