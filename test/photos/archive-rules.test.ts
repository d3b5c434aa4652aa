import { setTimeout as sleep } from 'node:timers/promises';
import {
  inTurn,
  numbered,
  projectWith,
  reasons,
  sendAsJpeg,
  sendPhoto,
  sendStatus,
  startArchive,
} from './support';

const tooMany = (wait) => sendStatus(429, { 'Retry-After': wait });

async function timeToDownload(archive, names) {
  const start = Date.now();
  await projectWith(archive, names).build();
  return archive.requests.at(-1).at - start;
}

describe('Retry-After', () => {
  it.each([
    ['seconds', () => '1'],
    ['a date', () => new Date(Date.now() + 2000).toUTCString()],
  ])('in %s holds back every download from that archive', async (_, wait) => {
    const busy = inTurn((response) => tooMany(wait())(response), sendPhoto);
    const slow = (response) => sleep(500).then(() => sendPhoto(response));
    const archive = await startArchive({ busy, slow });
    const outcome = await projectWith(archive, ['busy', 'slow', 'next']).build();

    const refusedAt = archive.requests.find(({ name }) => name === 'busy').at;
    expect(outcome.bundled).toBe(3);
    expect(archive.requests).toHaveLength(4);
    expect(archive.requests[2].at - refusedAt).toBeGreaterThanOrEqual(1000);
  });

  it('of a day ends the downloads instead of hanging', async () => {
    const archive = await startArchive({ busy: tooMany('86400') }, { downloadsAtOnce: 1 });
    const project = projectWith(archive, ['busy', 'next']);
    await project.build();

    expect(archive.asked()).toEqual(['busy']);
    expect(project.printed()).toContain('Skipped 2: Test archive asks for a long wait');
  });
});

describe('the pace', () => {
  it('keeps to the number of downloads at once', async () => {
    let open = 0;
    let mostOpen = 0;
    async function counted(response) {
      mostOpen = Math.max(mostOpen, ++open);
      await sleep(200);
      open--;
      await sendPhoto(response);
    }
    const handlers = { first: counted, second: counted, third: counted };
    await projectWith(await startArchive(handlers), Object.keys(handlers)).build();
    expect(mostOpen).toBe(2);
  });

  it('keeps the interval between requests', async () => {
    const archive = await startArchive({}, { intervalMs: 200 });
    expect(await timeToDownload(archive, numbered(4))).toBeGreaterThanOrEqual(600);
  });

  it('keeps to the hourly allowance', async () => {
    const rules = { downloadsAtOnce: 1, bytesPerHour: 3600 * 1000 };
    const archive = await startArchive({ first: sendAsJpeg(Buffer.alloc(600)) }, rules);
    expect(await timeToDownload(archive, ['first', 'second'])).toBeGreaterThanOrEqual(600);
  });
});

describe('the contact', () => {
  it.each([true, false])('is sent only where it is needed (%s)', async (needsContact) => {
    const archive = await startArchive({}, { needsContact });
    await projectWith(archive, ['oak']).build({ contact: 'jane@example.org' });
    expect(archive.requests[0].userAgent.includes('(jane@example.org)')).toBe(needsContact);
  });

  it.each([undefined, '', 'Jane'])(
    'is asked for when it is %p, and nothing is sent',
    async (contact) => {
      const project = projectWith(await startArchive({}, { needsContact: true }), ['oak']);

      expect(reasons(await project.build({ contact }))).toEqual([
        'Test archive needs PHOTO_CONTACT',
      ]);
      expect(project.printed()).toContain('Set PHOTO_CONTACT to your email or web address');
      await expect(project.build({ contact, strict: true })).rejects.toThrow('Set PHOTO_CONTACT');
      expect(fetch).not.toHaveBeenCalled();
    },
  );
});

it('tries https once, then keeps to http where only that answers', async () => {
  const archive = await startArchive({}, { tryHttps: true });
  expect(await projectWith(archive, ['oak']).build()).toMatchObject({ bundled: 1 });
  const protocols = fetch.mock.calls.map(([address]) => new URL(address).protocol);
  expect(protocols).toEqual(['https:', 'http:', 'http:']);
});

it('never contacts a host that has no rules', async () => {
  const outcome = await projectWith(await startArchive(), ['oak']).build({ archives: [] });
  expect(reasons(outcome)).toEqual([expect.stringContaining('no rules')]);
  expect(fetch).not.toHaveBeenCalled();
});
