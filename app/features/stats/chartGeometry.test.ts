import { createEmptyStatusCounts } from '@app/domain/status';

import {
  computeBarSegments,
  computeRingSegments,
  MIN_SEGMENT_LENGTH,
  SEGMENT_GAP,
} from './chartGeometry';

function buildCounts(counts) {
  return { ...createEmptyStatusCounts(), ...counts };
}

describe('computeBarSegments', () => {
  it('returns no segments for no items', () => {
    expect(computeBarSegments(buildCounts({}), 0)).toEqual([]);
  });

  it('divides the length between two statuses, with a gap', () => {
    const counts = buildCounts({ stored: 5, keepsake: 5 });

    expect(computeBarSegments(counts, 102)).toEqual([
      { status: 'stored', start: 0, end: 50 },
      { status: 'keepsake', start: 52, end: 102 },
    ]);
  });

  it('sizes a segment by its share of the items', () => {
    const counts = buildCounts({ stored: 3, keepsake: 1 });

    const [storedSegment] = computeBarSegments(counts, 300);

    expect(storedSegment.end / 300).toBeCloseTo(0.75, 1);
  });

  it('keeps one item visible beside 99,999', () => {
    const counts = buildCounts({ stored: 1, keepsake: 99_999 });

    const [storedSegment] = computeBarSegments(counts, 200);

    expect(storedSegment.end).toBeGreaterThanOrEqual(MIN_SEGMENT_LENGTH);
  });

  it('extends a bar that is too short to see', () => {
    const [segment] = computeBarSegments(buildCounts({ stored: 1 }), 0.01);

    expect(segment.end).toBe(MIN_SEGMENT_LENGTH);
  });
});

describe('computeRingSegments', () => {
  it('closes the ring for one status', () => {
    expect(computeRingSegments(buildCounts({ keepsake: 1 }), 300)).toEqual([
      { status: 'keepsake', start: 0, end: 300 },
    ]);
  });

  it('leaves a gap after the last of several segments', () => {
    const counts = buildCounts({ stored: 2, organized: 1 });

    const segments = computeRingSegments(counts, 300);

    expect(segments.at(-1).end).toBeCloseTo(300 - SEGMENT_GAP);
  });
});
