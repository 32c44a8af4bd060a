import {
  type BatchAction,
  createPhotoBatch,
  reducePhotoBatch,
  resolveItemName,
} from './photoBatch';
import { createPhotoPath } from './photoPath';

const SCARF_FIELDS = { name: 'Scarf', status: 'stored' } as const;

function reduceBatch(ids: string[], ...actions: BatchAction[]) {
  const drafts = ids.map(id => ({ id, photoPath: createPhotoPath() }));
  return actions.reduce(reducePhotoBatch, createPhotoBatch(drafts));
}

describe('reducePhotoBatch', () => {
  it('selects the following photo after a submission', () => {
    const batch = reduceBatch(
      ['a', 'b', 'c'],
      { type: 'selected', id: 'b' },
      { type: 'submitted', id: 'b' },
    );

    expect(batch.selectedId).toBe('c');
  });

  it('wraps around to the first skipped photo', () => {
    const batch = reduceBatch(
      ['a', 'b', 'c'],
      { type: 'selected', id: 'c' },
      { type: 'submitted', id: 'c' },
    );

    expect(batch.selectedId).toBe('a');
  });

  it('resumes naming at the first unnamed photo', () => {
    const batch = reduceBatch(
      ['a', 'b', 'c'],
      { type: 'submitted', id: 'a' },
      { type: 'selected', id: null },
      { type: 'naming_started' },
    );

    expect(batch.selectedId).toBe('b');
  });

  it('keeps the selection when another photo is removed', () => {
    const batch = reduceBatch(['a', 'b', 'c'], { type: 'removed', id: 'b' });

    expect(batch.selectedId).toBe('a');
  });

  it('selects a named photo when the last unnamed one is removed', () => {
    const batch = reduceBatch(
      ['a', 'b'],
      { type: 'submitted', id: 'a' },
      { type: 'removed', id: 'b' },
    );

    expect(batch.selectedId).toBe('a');
  });

  it('marks a photo unnamed when its first save fails', () => {
    const batch = reduceBatch(
      ['a', 'b'],
      { type: 'submitted', id: 'a' },
      { type: 'save_failed', id: 'a' },
    );

    expect(batch.photos[0].isNamed).toBe(false);
  });

  it('keeps a photo named when a later save fails', () => {
    const batch = reduceBatch(
      ['a'],
      { type: 'saved', id: 'a', fields: SCARF_FIELDS },
      { type: 'save_failed', id: 'a' },
    );

    expect(batch.photos[0].isNamed).toBe(true);
  });
});

describe('resolveItemName', () => {
  it('returns a numbered default for a blank name', () => {
    const fields = { ...SCARF_FIELDS, name: '  ' };
    const { photos } = reduceBatch(['a'], { type: 'edited', id: 'a', fields });

    expect(resolveItemName(photos[0], 2)).toBe('Unnamed item 3');
  });

  it('returns the saved name if the field was cleared', () => {
    const { photos } = reduceBatch(
      ['a'],
      { type: 'saved', id: 'a', fields: SCARF_FIELDS },
      { type: 'edited', id: 'a', fields: { ...SCARF_FIELDS, name: '' } },
    );

    expect(resolveItemName(photos[0], 0)).toBe('Scarf');
  });
});
