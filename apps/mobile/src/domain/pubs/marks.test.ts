import { buildMark } from '../../../testing/pubFactory';
import {
  applyMarkChanges,
  getToggleChanges,
  type MarkKind,
  type PubMark,
} from './marks';

const NOW = new Date('2027-01-09T20:00:00.000Z');

function toggleMark(mark: PubMark, kind: MarkKind, isOn: boolean): PubMark {
  const changes = getToggleChanges(kind, isOn, NOW);
  return applyMarkChanges(mark, changes, NOW.toISOString());
}

describe('toggling a mark', () => {
  it('clears wantToVisit when visited is turned on', () => {
    const mark = toggleMark(buildMark({ wantToVisit: true }), 'visited', true);

    expect(mark).toMatchObject({ visited: true, wantToVisit: false });
  });

  it('records the time of the visit', () => {
    const mark = toggleMark(buildMark(), 'visited', true);

    expect(mark.visitedAt).toBe('2027-01-09T20:00:00.000Z');
  });

  it('keeps the other flags when one is turned off', () => {
    const before = buildMark({ favourite: true, visited: true });

    expect(toggleMark(before, 'favourite', false)).toMatchObject({
      favourite: false,
      visited: true,
    });
  });

  it('queues a save for upload', () => {
    expect(toggleMark(buildMark(), 'favourite', true).synced).toBe(false);
  });

  it('does not queue a visit for upload', () => {
    expect(toggleMark(buildMark(), 'visited', true)).toMatchObject({
      synced: true,
      saveUpdatedAt: null,
    });
  });
});
