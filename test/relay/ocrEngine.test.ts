import path from 'node:path';
import { mergeExtractions, type RequestFields } from '@snapsprig/contract';
import sharp from 'sharp';
import { prepareUploads } from '../../relay/evaluation/prepareUploads';
import { requestExtraction } from '../../relay/evaluation/requestExtraction';
import { createImage } from './support/extractRequest';
import {
  createHeading,
  createLabels,
  createListItem,
  createMessages,
  renderScreenshot,
  type RowInput,
} from './support/renderScreenshot';
import { spawnRelay } from './support/spawnRelay';

/** A Thursday. */
const CAPTURED_AT = '2027-01-07T09:00:00';

// Pixel loops run several times slower inside Jest's sandbox, so the relay is its own process.
let relay: ReturnType<typeof spawnRelay>;
let relayUrl: string;

beforeAll(async () => {
  relay = spawnRelay({}, 'dev/server/startRelay.ts');
  relayUrl = await relay.waitForUrl();
});

afterAll(async () => {
  relay.child.kill();
  await relay.exitCode;
});

async function extractImage(
  image: string | Buffer,
  fields?: Partial<RequestFields>,
) {
  const uploads = await prepareUploads(image);
  return mergeExtractions(
    await Promise.all(
      uploads.map(upload =>
        requestExtraction(relayUrl, upload, {
          tier: 'standard',
          capturedAt: CAPTURED_AT,
          locale: 'en-US',
          ...fields,
        }),
      ),
    ),
  );
}

const extractSample = (file: string, fields?: Partial<RequestFields>) =>
  extractImage(path.resolve(__dirname, '../../dev/samples', file), fields);

const extractRows = async (rows: RowInput[], fields?: Partial<RequestFields>) =>
  extractImage(await renderScreenshot(rows), fields);

const extractChat = (...messages: string[]) =>
  extractRows(['Robin', ...createMessages(...messages)]);

describe('sample screenshots', () => {
  test('reads a flight booking, without its status bar and tab bar', async () => {
    const extraction = await extractSample('flight-lisbon.png', {
      locale: 'en-GB',
    });
    expect(extraction).toMatchObject({
      title: 'Flight to Lisbon',
      category: 'travel',
      summary:
        'Flight TP 205 on 3 June at 09:40, Gate B12. To do: check in online.',
      keyPoints: expect.arrayContaining(['Booking reference QX7K2M']),
      events: [
        {
          start: '2027-06-03T09:40:00',
          location: 'Gate B12',
          sourceText: 'Departs 3 June at 09:40',
          dateAmbiguities: [],
        },
      ],
      tasks: [{ text: 'Check in online', due: null }],
    });
    expect(JSON.stringify(extraction)).not.toMatch(/08:52|Trips|Account/);
  });

  test('summarizes a receipt, whose purchase date is no event', async () => {
    expect(await extractSample('cafe-receipt.png')).toMatchObject({
      title: 'Harbor Café',
      category: 'receipt',
      summary: expect.stringContaining('Total $31.23 for Flat white'),
      keywords: expect.arrayContaining(['croissant']),
      events: [],
      tasks: [],
    });
  });

  test('ends a stay at check-out', async () => {
    expect((await extractSample('hotel-booking.png')).events).toMatchObject([
      {
        title: 'Larkspur Lodge',
        start: '2027-04-16T15:00:00',
        end: '2027-04-19T11:00:00',
      },
    ]);
  });

  test('separates the events of a newsletter from its deadline', async () => {
    expect(await extractSample('school-newsletter.png')).toMatchObject({
      events: [
        {
          title: "Parents' evening",
          start: '2027-01-21T16:30:00',
          location: 'Main hall',
        },
        { start: '2027-02-03', allDay: true },
        { title: 'Winter bake sale', start: '2027-02-12T15:15:00' },
      ],
      tasks: [{ text: 'Return the trip consent form', due: '2027-01-15' }],
    });
  });

  test('turns the due date of a bill into a task', async () => {
    expect(await extractSample('electric-bill.png')).toMatchObject({
      events: [],
      tasks: [{ text: 'Pay the electricity bill', due: '2027-01-22' }],
    });
  });

  test.each([
    ['dentist-sms.png', 'Cleaning with Dr. Okafor', '2027-01-19T14:15:00'],
    ['concert-poster.jpg', 'Velvet Comets', '2027-03-13T20:00:00'],
  ])(
    'reads the light text on the dark background of %s',
    async (file, title, start) => {
      expect((await extractSample(file)).events).toMatchObject([
        { title, start },
      ]);
    },
  );

  test.each([
    ['weather.jpg', 'Port Alder', 'other'],
    ['sleep-article.png', 'Why better sleep starts in the morning', 'note'],
    ['ramen-recipe-tall.png', 'Weeknight miso ramen', 'note'],
    [
      'headphones-product.png',
      'Sonavo Drift 2 Wireless Headphones',
      'shopping',
    ],
  ])('finds no event or task in %s', async (file, title, category) => {
    expect(await extractSample(file)).toMatchObject({
      title,
      category,
      events: [],
      tasks: [],
    });
  });
});

describe('dates', () => {
  test.each([
    ['June 3rd at 7pm', '2027-06-03T19:00:00', null],
    ['THURSDAY 3 JUNE · 7.30PM', '2027-06-03T19:30:00', null],
    ['2027-06-03 18:00 - 20:30', '2027-06-03T18:00:00', '2027-06-03T20:30:00'],
    ['3.6.2027, 19h30', '2027-06-03T19:30:00', null],
    ['3-5 June', '2027-06-03', '2027-06-05'],
    ['June 3, 3:00 PM ET', '2027-06-03T15:00:00-04:00', null],
    ['January 4 at 8pm', '2028-01-04T20:00:00', null],
  ])('reads "%s"', async (text, start, end) => {
    const { events } = await extractRows([
      createHeading('Spring concert'),
      text,
    ]);
    expect(events).toMatchObject([{ title: 'Spring concert', start, end }]);
  });

  test.each([
    ['03/06/2027', 'en-US', '2027-03-06', ['date_order']],
    ['03/06/2027', 'en-GB', '2027-06-03', ['date_order']],
    ['13/06/2027', 'en-US', '2027-06-13', []],
    ['06/06/2027', 'en-US', '2027-06-06', []],
    ['Thursday 03/06/2027', 'en-US', '2027-06-03', []],
  ])('reads "%s" in %s as %s', async (text, locale, start, dateAmbiguities) => {
    const { events } = await extractRows(
      [createHeading('Spring concert'), text],
      { locale },
    );
    expect(events).toMatchObject([{ start, dateAmbiguities }]);
  });

  test.each([
    ['another date', 'Spring concert', 'Booked on 29/12/2026'],
    ['the language', 'Konzert', 'Mit dem Chor und der Band'],
  ])('settles the date order by %s', async (_, heading, text) => {
    const { events } = await extractRows([
      createHeading(heading),
      '03/06/2027',
      text,
    ]);
    expect(events).toMatchObject([
      { start: '2027-06-03', dateAmbiguities: [] },
    ]);
  });

  test('starts an event at the show, and not at admission', async () => {
    const { events } = await extractRows([
      createHeading('Spring concert'),
      'June 3',
      'Doors 7pm, show 8pm',
    ]);
    expect(events).toMatchObject([{ start: '2027-06-03T20:00:00' }]);
  });
});

describe('chats', () => {
  test('moves a plan to the time of a later message', async () => {
    const { events } = await extractChat(
      'Dinner on Saturday at 7?',
      'Can we do 8:30 instead?',
      'Sure, see you at Blue Door',
    );
    expect(events).toMatchObject([
      {
        title: 'Dinner with Robin',
        start: '2027-01-09T20:30:00',
        location: 'Blue Door',
        dateAmbiguities: [],
      },
    ]);
  });

  test('moves a plan to the last day of a counterproposal', async () => {
    const { events } = await extractChat(
      'Dinner on Friday at 7?',
      'Friday is bad, how about Saturday?',
      'Sounds good',
    );
    expect(events).toMatchObject([{ start: '2027-01-09T19:00:00' }]);
  });

  test.each([
    ['Please download the workbook before the', 'Download the workbook', null],
    ['The rent is due tomorrow', 'Pay the rent', '2027-01-08'],
    ['Your passport expires on March 3', 'Renew your passport', '2027-03-03'],
  ])('words the task of "%s"', async (message, text, due) => {
    const { tasks } = await extractChat('Good morning', 'Hi there', message);
    expect(tasks).toMatchObject([{ text, due }]);
  });

  test('drops a cancelled plan', async () => {
    expect(
      await extractChat(
        'The match is on Sunday at 3pm',
        'Count me in',
        'Sorry, the match is cancelled',
      ),
    ).toMatchObject({
      title: 'Chat with Robin',
      category: 'chat',
      events: [],
    });
  });

  test('counts from the day of the message, and reports an unknown meridiem', async () => {
    const { events } = await extractRows([
      'Robin',
      createLabels('Yesterday'),
      ...createMessages(
        'Shall we meet tomorrow at 6?',
        'Sounds good',
        'Can you send the contract by Monday?',
      ),
    ]);
    expect(events).toMatchObject([
      { start: '2027-01-07T18:00:00', dateAmbiguities: ['meridiem'] },
    ]);
  });

  test('reads German on a device in English', async () => {
    expect(
      await extractChat(
        'Der Elternabend ist am 3. Februar um 19 Uhr',
        'Danke, ich komme',
        'Kannst du bitte bis Freitag die Getränke kaufen?',
      ),
    ).toMatchObject({
      events: [{ title: 'Elternabend', start: '2027-02-03T19:00:00' }],
      tasks: [{ text: 'Die Getränke kaufen', due: '2027-01-08' }],
    });
  });
});

describe('layouts', () => {
  test('dates each row of an agenda by the heading above it', async () => {
    const { events } = await extractRows([
      createHeading('Calendar'),
      'Friday, January 8',
      ['9:00 AM', 'Budget planning'],
      ['2:30 PM', 'Swim'],
      'Tuesday, January 12',
      ['4:00 PM', 'Piano'],
    ]);
    expect(events).toMatchObject([
      { title: 'Budget planning', start: '2027-01-08T09:00:00' },
      { title: 'Swim', start: '2027-01-08T14:30:00' },
      { title: 'Piano', start: '2027-01-12T16:00:00' },
    ]);
  });

  test('pairs the labels of a pass with the values under them', async () => {
    expect(
      await extractRows([
        'Boarding pass',
        createLabels('From', 'To'),
        ['Oslo', 'Rome'],
        createLabels('Date', 'Boarding', 'Departs'),
        ['20 FEB', '06:35', '07:05'],
        createLabels('Gate', 'Seat'),
        ['A23', '28C'],
      ]),
    ).toMatchObject({
      title: 'Oslo to Rome',
      keyPoints: expect.arrayContaining(['Seat 28C']),
      events: [{ start: '2027-02-20T07:05:00', location: 'Gate A23' }],
    });
  });

  test('lists only the open items of a checklist', async () => {
    expect(
      await extractRows([
        createHeading('Errands'),
        createListItem('emptyCheckbox', 'Oat milk'),
        createListItem('filledCheckbox', 'Buy stamps'),
        createListItem('emptyCheckbox', 'Call the vet tomorrow at 9am'),
      ]),
    ).toMatchObject({
      category: 'reminder',
      events: [],
      tasks: [
        { text: 'Oat milk', due: null },
        { text: 'Call the vet', due: '2027-01-08T09:00:00' },
      ],
    });
  });

  test('lists the open items of a typed checklist', async () => {
    const { tasks } = await extractRows([
      createHeading('Camping'),
      '[ ] Sleeping bags',
      '[x] Trail map',
      '[ ] Propane',
    ]);
    expect(tasks).toMatchObject([
      { text: 'Sleeping bags' },
      { text: 'Propane' },
    ]);
  });

  test.each(['avatar', 'accentBar', 'outline'] as const)(
    'reads both lines of a list item with an %s',
    async graphic => {
      const { keywords } = await extractRows([
        createListItem(graphic, 'Marguerite Olsen\nPostcard received'),
      ]);
      expect(keywords.toSorted()).toEqual([
        'Marguerite',
        'Olsen',
        'Postcard',
        'received',
      ]);
    },
  );

  test('does not repeat the title in the summary', async () => {
    expect(
      await extractRows(
        [createHeading('Haircut booked'), 'March 20 at 16:00'],
        { locale: 'en-GB' },
      ),
    ).toMatchObject({
      title: 'Haircut booked',
      summary: 'On 20 March at 16:00.',
      events: [{ title: 'Haircut' }],
    });
  });

  test('finds no event in opening hours', async () => {
    const rows = ['Monday', 'Tuesday', 'Friday'].map(day => [
      day,
      '9 AM - 6 PM',
    ]);
    expect(
      await extractRows([createHeading('Fennel Deli'), ...rows]),
    ).toMatchObject({ title: 'Fennel Deli', events: [] });
  });

  test('keeps a time without a date as a key point', async () => {
    expect(
      await extractRows([createHeading('Team meeting'), 'Starts at 3:30 PM']),
    ).toMatchObject({
      keyPoints: ['Starts at 3:30 PM'],
      events: [],
    });
  });

  test.each([
    [720, 1560],
    [1568, 1],
  ])('succeeds on a blank image of %d x %d px', async (width, height) => {
    expect(
      await extractImage(await createImage(width, height).png().toBuffer()),
    ).toMatchObject({
      title: 'Image without text',
      category: 'other',
      keywords: [],
    });
  });

  test('reads a screenshot of low resolution', async () => {
    const image = await renderScreenshot([
      createHeading('Garden party'),
      'March 20 at 4pm',
    ]);
    const { events } = await extractImage(
      await sharp(image).resize(320).toBuffer(),
    );
    expect(events).toMatchObject([
      { title: 'Garden party', start: '2027-03-20T16:00:00' },
    ]);
  });
});
