import { shallowEqual } from 'react-redux';

/** The `memo` comparator of list rows. A query returns new objects for unchanged items. */
export function hasEqualItemProps<Props extends { item: object }>(
  { item: previousItem, ...previousProps }: Props,
  { item: nextItem, ...nextProps }: Props,
): boolean {
  return (
    shallowEqual(previousItem, nextItem) &&
    shallowEqual(previousProps, nextProps)
  );
}
