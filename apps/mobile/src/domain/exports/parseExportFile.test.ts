import sample from '../../../testing/samples/export-v1.json';
import { getElement } from '../arrays';
import { parseExportFile } from './parseExportFile';

const SAMPLE_TEXT = JSON.stringify(sample, null, 2);
const [SAMPLE_DRINK] = sample.drinks;
const SAMPLE_CRAWL = getElement(sample.crawls, 0);

function buildText(overrides: object): string {
  return JSON.stringify({ ...sample, ...overrides });
}

describe('parseExportFile', () => {
  it('opens a version 1 file', () => {
    expect(parseExportFile(SAMPLE_TEXT)).toEqual(sample);
  });

  it.each([
    ['Windows line ends', SAMPLE_TEXT.replace(/\n/g, '\r\n')],
    ['tab indentation', JSON.stringify(sample, null, '\t')],
    ['a byte order mark', `\uFEFF${SAMPLE_TEXT}`],
    [
      'another key order',
      JSON.stringify(Object.fromEntries(Object.entries(sample).reverse())),
    ],
    [
      'a timestamp offset',
      SAMPLE_TEXT.replace('T19:52:00.000Z', 'T20:52:00+01:00'),
    ],
    [
      'a space in a timestamp',
      SAMPLE_TEXT.replace('T19:52:00.000Z', ' 19:52:00+00:00'),
    ],
    ['an unknown key', buildText({ comment: 'Old phone' })],
  ])('reads a file with %s the same', (_, text) => {
    expect(parseExportFile(text)).toEqual(sample);
  });

  it.each([
    ['an empty file', '', "can't be read as JSON"],
    ['a truncated file', SAMPLE_TEXT.slice(0, 500), "can't be read as JSON"],
    ['other JSON', '{"drinks": []}', "isn't a Ginnel export"],
    [
      'a newer version',
      buildText({ version: 2, drinks: {} }),
      'newer version of Ginnel',
    ],
    [
      'a missing list',
      buildText({ marks: undefined }),
      'marks is missing or not valid',
    ],
    [
      'an ABV out of range',
      buildText({ drinks: [{ ...SAMPLE_DRINK, abv: 81 }] }),
      'drinks[0].abv is missing or not valid',
    ],
    [
      'a repeated id',
      buildText({ drinks: [SAMPLE_DRINK, SAMPLE_DRINK] }),
      'appears twice',
    ],
    ['a missing pub', buildText({ pubs: [] }), 'the pub node/1 is missing'],
  ])('names the cause for %s', (_, text, expected) => {
    expect(() => parseExportFile(text)).toThrow(expected);
  });

  it.each([
    [
      'a repeated pub',
      { stops: SAMPLE_CRAWL.stops.map(stop => ({ ...stop, pubId: 'node/1' })) },
    ],
    ['an active stop out of range', { state: 'active', currentIndex: 2 }],
    ['a final stop out of range', { state: 'finished', currentIndex: 2 }],
  ])('names a crawl with %s', (_, overrides) => {
    const text = buildText({ crawls: [{ ...SAMPLE_CRAWL, ...overrides }] });

    expect(() => parseExportFile(text)).toThrow(
      'the crawl "Birthday crawl" has a repeated, missing or misplaced stop',
    );
  });
});
