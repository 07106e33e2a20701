import { ExtractionQueue } from '../../relay/src/ExtractionQueue';

/** Creates a queue whose only slot is occupied. A task's name starts with its tier: f or s. */
function createBusyQueue(maxLength = 20) {
  const queue = new ExtractionQueue({
    concurrency: 1,
    maxLength,
    timeoutMs: 600_000,
  });
  const startedNames = [];
  const results = [];
  let releaseSlot;

  function addTask(name, task = async () => startedNames.push(name)) {
    const controller = new AbortController();
    const tier = name.startsWith('f') ? 'fast' : 'standard';
    results.push(queue.runTask(tier, controller.signal, task));
    return controller;
  }

  async function runAll() {
    releaseSlot();
    await Promise.allSettled(results);
    return startedNames.join(' ');
  }

  addTask('s0', () => new Promise(resolve => (releaseSlot = resolve)));
  return { addTask, runAll };
}

test('starts one standard task after every three fast ones, each tier in order', async () => {
  const queue = createBusyQueue();

  for (const name of 's1 s2 s3 s4 f1 f2 f3 f4 f5 f6 f7'.split(' '))
    queue.addTask(name);

  expect(await queue.runAll()).toBe('f1 f2 f3 s1 f4 f5 f6 s2 f7 s3 s4');
});

test('an aborted task never starts, and no longer counts towards the length', async () => {
  const queue = createBusyQueue(1);

  queue.addTask('s1').abort();
  queue.addTask('s2');

  expect(await queue.runAll()).toBe('s2');
});

test('the next standard task is promoted when the promoted one is aborted', async () => {
  const queue = createBusyQueue();
  const promoted = queue.addTask('s1');

  for (const name of ['s2', 'f1', 'f2']) queue.addTask(name);
  queue.addTask('f3', async () => promoted.abort());
  for (const name of ['f4', 'f5']) queue.addTask(name);

  expect(await queue.runAll()).toBe('f1 f2 f4 s2 f5');
});
