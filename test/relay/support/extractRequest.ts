import sharp from 'sharp';

/** The fields of `POST /extract`. A buffer is sent as a file, and `undefined` omits a default. */
export type FormFields = Record<string, string | Buffer | undefined>;

export function createImage(width = 72, height = 156) {
  return sharp({
    create: { width, height, channels: 3, background: '#047857' },
  });
}

export async function createForm(fields: FormFields = {}): Promise<FormData> {
  const form = new FormData();
  const entries = Object.entries({
    tier: 'standard',
    capturedAt: '2027-01-05T18:30:00',
    image: fields.image ?? (await createImage().jpeg().toBuffer()),
    ...fields,
  });
  for (const [name, value] of entries) {
    if (typeof value === 'string') form.append(name, value);
    else if (value) form.append(name, new Blob([new Uint8Array(value)]));
  }
  return form;
}

export async function postExtract(
  relayUrl: string,
  fields?: FormFields,
  init?: RequestInit,
): Promise<Response> {
  return fetch(`${relayUrl}/extract`, {
    method: 'POST',
    body: await createForm(fields),
    ...init,
  });
}
