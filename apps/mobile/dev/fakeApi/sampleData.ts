import type { Place, Pub } from '../../src/domain/pubs/pub';
import { buildCoordinate, buildPub, LEEDS } from '../../testing/pubFactory';

const PUB_FIELDS: Partial<Pub>[] = [
  { name: 'The Crown', beerGarden: true, quizReports: 2, quizDay: 'Tue' },
  { name: 'The Anchor', dogFriendly: true, beerGarden: false },
  { name: 'The Red Lion', address: '3 Mill Lane, Leeds', realAle: true },
  { name: 'The Railway', food: true },
  { name: 'The Wheatsheaf' },
  { name: 'Velvet', kind: 'bar' },
];

/** Invented pubs, `node/1` onwards, every 100 m north from the centre of Leeds. */
export const SAMPLE_PUBS = PUB_FIELDS.map((fields, index) =>
  buildPub({
    id: `node/${index + 1}`,
    ...buildCoordinate(index * 100),
    ...fields,
  }),
);

export const SAMPLE_PLACES: Place[] = [
  { name: 'Leeds', label: 'City', ...LEEDS },
  { name: 'York', label: 'City', lat: 53.959, lon: -1.0815 },
];
