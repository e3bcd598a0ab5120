import { createExclusiveRunner, memoizeUntilRejected } from './concurrency';

it('runs the next operation after one rejects', async () => {
  const runExclusively = createExclusiveRunner();

  const results = await Promise.allSettled([
    runExclusively(() => Promise.reject(new Error('failed'))),
    runExclusively(async () => 'second'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'second' }]);
});

it('shares one result between simultaneous callers', async () => {
  const loadShared = memoizeUntilRejected(jest.fn().mockResolvedValueOnce('first').mockResolvedValue('second'));

  expect(await Promise.all([loadShared(), loadShared()])).toEqual(['first', 'first']);
});

it('loads again after a rejection', async () => {
  const loadShared = memoizeUntilRejected(
    jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('second'),
  );
  await loadShared().catch(() => undefined);

  expect(await loadShared()).toBe('second');
});
