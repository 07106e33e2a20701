import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createImage } from './support/extractRequest';
import { FLIGHT_OUTPUT } from './support/mockModel';
import {
  addCleanup,
  startTestModel,
  startTestRelay,
} from './support/testRelay';

const FLIGHT_LABEL = {
  file: 'flight.png',
  capturedAt: '2025-05-01T10:00:00',
  categories: ['travel'],
  events: [
    {
      start: '2025-06-03T09:40',
      titleKeywords: ['tp 205'],
      locationKeywords: ['B12'],
    },
  ],
  tasks: [{ keywords: ['check in'] }],
  searchTerms: ['lisbon'],
};

async function createDirectory(labels: unknown, imageHeight = 156) {
  const directory = await mkdtemp(path.join(tmpdir(), 'snapsprig-labels-'));
  addCleanup(() => rm(directory, { recursive: true }));
  await writeFile(
    path.join(directory, 'labels.json'),
    typeof labels === 'string' ? labels : JSON.stringify(labels),
  );
  await createImage(72, imageHeight).toFile(path.join(directory, 'flight.png'));
  return directory;
}

const runEvaluator = (directory: string, url: string) =>
  new Promise<{ exitCode: unknown; stdout: string; stderr: string }>(resolve =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'relay/evaluation/main.ts', directory, '--url', url],
      { cwd: path.resolve(__dirname, '../..') },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    ),
  );

test('lists each miss, and counts optional labels neither way', async () => {
  const { url } = await startTestRelay({
    handleCall: call =>
      call.sendOutput({
        ...FLIGHT_OUTPUT,
        events: [
          ...FLIGHT_OUTPUT.events,
          { title: 'Boarding', start: '2025-06-03T09:10:00', allDay: false },
          { title: 'Booked', start: '2025-05-01', allDay: true },
        ],
      }),
  });
  const directory = await createDirectory([
    {
      ...FLIGHT_LABEL,
      categories: ['event'],
      events: [
        ...FLIGHT_LABEL.events,
        { start: '2025-06-10T18:00', titleKeywords: ['return'] },
        { start: '2025-06-03T09:10', optional: true },
        { start: '2025-06-02', optional: true },
      ],
      tasks: [{ keywords: ['check in'], due: '2025-06-02' }],
      searchTerms: ['lisbon', 'porto'],
    },
  ]);

  const { exitCode, stdout } = await runEvaluator(directory, url);

  expect(exitCode).toBe(0);
  expect(stdout.trimEnd().split('\n')).toEqual([
    '[1/1] flight.png',
    '  missed event: 2025-06-10T18:00 return',
    '  false event: 2025-05-01 "Booked"',
    '  due date of "Check in online": null, expected 2025-06-02',
    '  category: travel, expected event',
    '  search term not found: porto',
    '',
    'Event F1        0.50  (1 correct, 2 wrong)',
    'Task F1         1.00  (1 correct, 0 wrong)',
    'Category        0.00  (0 correct, 1 wrong)',
    'Search recall   0.50  (1 correct, 1 wrong)',
    'Event title     1.00  (1 correct, 0 wrong)',
    'Event location  1.00  (1 correct, 0 wrong)',
    'Task due date   0.00  (0 correct, 1 wrong)',
  ]);
});

test('sends a tall screenshot as tiles, and scores the merged reply', async () => {
  const { url, model } = await startTestRelay();
  const { stdout } = await runEvaluator(
    await createDirectory([FLIGHT_LABEL], 400),
    url,
  );
  expect(model.calls).toHaveLength(3);
  expect(stdout).toContain('Event F1        1.00  (1 correct, 0 wrong)');
});

test('repeats a request after Retry-After', async () => {
  let callCount = 0;
  const { url } = await startTestRelay({
    handleCall: call =>
      callCount++ === 0
        ? call.sendJson(429, {}, { 'retry-after': '1' })
        : call.sendOutput(),
  });
  expect(
    await runEvaluator(await createDirectory([FLIGHT_LABEL]), url),
  ).toEqual({
    exitCode: 0,
    stdout: expect.stringContaining('Event F1        1.00'),
    stderr: 'Status 503: waiting 1 s\n',
  });
});

test('counts a failed request as misses, continues, and exits with status 1', async () => {
  let callCount = 0;
  const { url } = await startTestRelay({
    handleCall: call =>
      callCount++ === 0
        ? call.sendMessage({ content: '{' })
        : call.sendOutput(),
  });
  expect(
    await runEvaluator(
      await createDirectory([FLIGHT_LABEL, FLIGHT_LABEL]),
      url,
    ),
  ).toEqual({
    exitCode: 1,
    stdout: expect.stringMatching(
      /request failed: status 502, malformed_reply.*Category +0\.50/s,
    ),
    stderr: '1 of 2 screenshots failed and count as misses\n',
  });
});

test.each([
  [
    'a missing directory',
    [FLIGHT_LABEL],
    'absent',
    /^Cannot read .*absent.labels\.json: ENOENT.*\n$/,
  ],
  [
    'labels that are not JSON',
    '[\n{',
    '',
    /^Cannot read .*labels\.json: .*\n$/,
  ],
  [
    'an invalid label',
    [{ ...FLIGHT_LABEL, categories: ['flight'] }],
    '',
    /^Invalid labels in .*: 0\.categories\.0: .*\n$/,
  ],
  [
    'a missing image',
    [FLIGHT_LABEL, { ...FLIGHT_LABEL, file: 'absent.png' }],
    '',
    /^Cannot prepare .*absent\.png: .*\n$/,
  ],
])(
  'reports %s on one line, before any request',
  async (_name, labels, subdirectory, pattern) => {
    const { url, model } = await startTestRelay();
    const directory = path.join(await createDirectory(labels), subdirectory);
    expect(await runEvaluator(directory, url)).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(pattern),
    });
    expect(model.calls).toHaveLength(0);
  },
);

test('reports an unreachable relay on one line', async () => {
  const stoppedServer = await startTestModel();
  stoppedServer.close();
  const { origin } = new URL(stoppedServer.environment.MODEL_BASE_URL);
  expect(
    await runEvaluator(await createDirectory([FLIGHT_LABEL]), origin),
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(
      /^Cannot reach the relay at .*ECONNREFUSED.*\n$/,
    ),
  });
});
