import { createBoundsAround, createLocalProjection } from '../geometry';
import { MAX_LABEL_COUNT, selectLabels } from './labels';

const CENTER = [28.65, 41.25];
const VIEWPORT = { bounds: createBoundsAround(CENTER, 400, 4000), metresPerPoint: 1 };

function createLabel(text, eastM, northM, placement = 'center') {
  const position = createLocalProjection(CENTER).toPosition([eastM, northM]);
  return { kind: 'parcelNumber', text, position, placement };
}

const selectTexts = (labels) => selectLabels(labels, VIEWPORT).map((label) => label.text);

test('of two overlapping labels, the earlier remains', () => {
  expect(selectTexts([createLabel('142/7', 0, 0), createLabel('142/8', 20, 5)])).toEqual(['142/7']);
});

test('labels above and below one position do not overlap', () => {
  const labels = [createLabel('142/7', 0, 0, 'above'), createLabel('142/8', 0, 0, 'below')];
  expect(selectTexts(labels)).toEqual(['142/7', '142/8']);
});

test('a label outside the view is omitted', () => {
  expect(selectTexts([createLabel('142/7', 300, 0)])).toEqual([]);
});

test('the number of labels is limited', () => {
  const labels = Array.from({ length: 90 }, (_, index) => createLabel('1/1', 0, index * 20));
  expect(selectTexts(labels)).toHaveLength(MAX_LABEL_COUNT);
});
