import { useState } from 'react';

const FIRST_PAGE_ROW_COUNT = 48;

type RowLimit = {
  rowLimit: number;
  /** Doubles `rowLimit`, unless `loadedRowCount` shows that no more rows exist or a load is pending. */
  loadMoreRows(loadedRowCount: number): void;
};

/**
 * Pages a list by growing the SQL LIMIT. A refetch is then one query that returns
 * the same range, which keeps the scroll position. A new `listKey` resets the limit.
 */
export function useRowLimit(listKey: string): RowLimit {
  const [state, setState] = useState({
    listKey,
    rowLimit: FIRST_PAGE_ROW_COUNT,
  });
  if (state.listKey !== listKey) {
    setState({ listKey, rowLimit: FIRST_PAGE_ROW_COUNT });
  }
  return {
    rowLimit: state.rowLimit,
    loadMoreRows: loadedRowCount => {
      if (loadedRowCount >= state.rowLimit) {
        setState({ listKey, rowLimit: state.rowLimit * 2 });
      }
    },
  };
}
