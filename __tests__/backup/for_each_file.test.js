import {FILES_AT_ONCE, forEachFile} from '../../src/utils/queue';

test('after a failure no file is started, and those under way are awaited', async () => {
  const finished = [];
  const work = forEachFile(Array(100).fill(), async (_, index) => {
    if (index === 2) {
      throw new Error('Full');
    }
    await new Promise(resolve => setTimeout(resolve));
    finished.push(index);
  });
  await expect(work).rejects.toThrow('Full');
  expect(finished).toHaveLength(FILES_AT_ONCE - 1);
});
