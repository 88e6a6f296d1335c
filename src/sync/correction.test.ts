import { getCorrection } from './correction';

test('a correction replaces the refused item and the later ones, and no earlier one', () => {
  const items = [{ id: 'earlier' }, { id: 'refused', isFailed: true }, { id: 'later' }];

  expect(getCorrection(items)).toEqual({ replacedItemId: 'refused', obsoleteItemIds: ['later'] });
});

test('without a refusal, no item is replaced', () => {
  expect(getCorrection([{ id: 'queued' }])).toEqual({ replacedItemId: undefined, obsoleteItemIds: [] });
});
