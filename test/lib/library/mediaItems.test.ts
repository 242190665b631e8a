import { compareOldestFirst, getItemIds } from '@/lib/library/mediaItems';
import { createItems, NOW } from './createItems';

test('compareOldestFirst orders equal times by id, whatever the listing order', () => {
  const items = [
    ...createItems(1, { id: 'b', creationTime: NOW }),
    ...createItems(1, { id: 'c', creationTime: NOW - 1 }),
    ...createItems(1, { id: 'a', creationTime: NOW }),
  ];

  expect(getItemIds([...items].sort(compareOldestFirst))).toEqual(['c', 'a', 'b']);
  expect(getItemIds([...items].reverse().sort(compareOldestFirst))).toEqual(['c', 'a', 'b']);
});
