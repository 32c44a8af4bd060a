import { formatCount } from '@app/domain/formatting';
import { truncateText } from '@app/domain/spreadsheet/cellText';

const MAX_EXCERPT_LENGTH = 30;

/** Shortens a cell's text to one short line. */
export function formatExcerpt(text: string): string {
  const excerpt = truncateText(text, MAX_EXCERPT_LENGTH);
  return `${excerpt.replace(/\s+/g, ' ')}${excerpt === text ? '' : '…'}`;
}

/** "Notes, Brand, Color and 4 more" */
export function formatNameList(names: string[], maxCount = Infinity): string {
  const list = names.slice(0, maxCount).map(formatExcerpt).join(', ');
  return names.length > maxCount
    ? `${list} and ${formatCount(names.length - maxCount)} more`
    : list;
}
