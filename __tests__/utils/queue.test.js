import {createQueue} from '../../src/utils/queue';

test('a task waits for the one before it, even if that one fails', async () => {
  const inTurn = createQueue();
  const ended = [];
  const failing = inTurn(async () => {
    await new Promise(resolve => setTimeout(resolve, 10));
    ended.push('first');
    throw new Error('failed');
  });
  const next = inTurn(() => [...ended, 'second']);
  await expect(failing).rejects.toThrow('failed');
  await expect(next).resolves.toEqual(['first', 'second']);
});
