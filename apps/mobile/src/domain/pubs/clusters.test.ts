import { buildPubs, LEEDS } from '../../../testing/pubFactory';
import { calculateAreaBounds } from '../geo';
import { createClusterIndex, listMapItems } from './clusters';

const BOUNDS = calculateAreaBounds({ ...LEEDS, radiusM: 500 });

describe('listMapItems', () => {
  it('clusters pubs whose markers would overlap', () => {
    const index = createClusterIndex(buildPubs(3, 20));

    expect(listMapItems(index, BOUNDS, 14)).toMatchObject([
      { kind: 'cluster', pubCount: 3 },
    ]);
  });

  it('separates neighbouring pubs at the highest zoom', () => {
    const index = createClusterIndex(buildPubs(2, 1));

    expect(listMapItems(index, BOUNDS, 19)).toMatchObject([
      { kind: 'pub' },
      { kind: 'pub' },
    ]);
  });

  it('omits pubs far outside the viewport', () => {
    const index = createClusterIndex(buildPubs(2, 5000));

    expect(listMapItems(index, BOUNDS, 15)).toMatchObject([
      { pub: { id: 'node/1' } },
    ]);
  });
});
