import { fetchAllPages } from './fetch-pages';

it('fails when a list ends before its total count', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: [{ id: '1' }], totalCount: 3 })
    .mockResolvedValue({ items: [], totalCount: 0 });

  await expect(fetchAllPages(fetchPage)).rejects.toThrow('page 2 is empty after 1 of 3 items');
});

it('follows a total count that shrinks between pages', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: [{ id: '1' }], totalCount: 3 })
    .mockResolvedValueOnce({ items: [{ id: '2' }], totalCount: 2 });

  await expect(fetchAllPages(fetchPage)).resolves.toEqual([{ id: '1' }, { id: '2' }]);
});
