import { MAX_FAILURES_IN_A_ROW } from '../../tools/photos/archive-client';
import { MAX_DOWNLOAD_BYTES } from '../../tools/photos/http';
import {
  filesIn,
  inTurn,
  numbered,
  picture,
  projectWith,
  reasons,
  sendAsJpeg,
  sendPhoto,
  sendStatus,
  startArchive,
} from './support';

const redirectTo = (Location) => sendStatus(302, { Location });

function dropConnection(response) {
  response.writeHead(200, { 'Content-Length': 5000 });
  response.write(Buffer.alloc(100), () => response.destroy());
}

async function sendHalfAPhoto(response) {
  const whole = await picture(900, 600).jpeg().toBuffer();
  response.end(whole.subarray(0, whole.length / 2));
}

describe('a bad download', () => {
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600"/>';

  it.each([
    ['a dead address', sendStatus(404), 'dead address (HTTP 404)'],
    ['HTML served as an image', sendAsJpeg('<!doctype html><h1>Sorry</h1>'), 'not a photo'],
    ['a drawing', sendAsJpeg(drawing), 'not a photo'],
    ['an empty answer', sendAsJpeg(''), 'an empty file'],
    ['a placeholder', (response) => picture(1, 1).gif().pipe(response), 'smaller than 100 px'],
    ['a dropped connection', dropConnection, 'cut off during the download'],
    ['a file cut off at its source', sendHalfAPhoto, 'a cut-off or damaged image'],
    ['an oversized file', sendAsJpeg(Buffer.alloc(MAX_DOWNLOAD_BYTES + 1)), 'larger than 30 MB'],
    ['a redirect loop', redirectTo('/bad'), 'too many redirects'],
  ])('is reported and skipped, and the rest are kept: %s', async (_, bad, reason) => {
    const archive = await startArchive({ bad });
    const project = projectWith(archive, ['good', 'bad']);
    await project.build();

    expect(project.printed()).toContain(`Skipped 1: ${reason}`);
    expect(project.printed()).toContain(`Quercus alba: ${archive.address('bad')}`);
    expect(filesIn(project.assetsDir)).toEqual([project.photos[0].row.file]);
    expect(filesIn(project.cacheDir)).toHaveLength(1);
  });

  it('is tried again only when the fault may pass', async () => {
    const flaky = inTurn(sendStatus(503), dropConnection, sendPhoto);
    const archive = await startArchive({ flaky, dead: sendStatus(404) });

    expect(await projectWith(archive, ['flaky', 'dead']).build()).toMatchObject({ bundled: 1 });
    expect(archive.asked().sort()).toEqual(['dead', 'flaky', 'flaky', 'flaky']);
  });
});

describe('a redirect', () => {
  it("is followed across the archive's own hosts", async () => {
    const uploads = await startArchive();
    const archive = await startArchive({
      first: redirectTo('/second'),
      second: redirectTo(uploads.address('file')),
    });
    archive.rules.hosts.push(...uploads.rules.hosts);

    expect(await projectWith(archive, ['first']).build()).toMatchObject({ bundled: 1 });
    expect(uploads.asked()).toEqual(['file']);
  });

  it('to static.inaturalist.org is refused without a request', async () => {
    const closed = 'https://static.inaturalist.org/photos/1/large.jpg';
    const archive = await startArchive({ moved: redirectTo(closed) });
    const outcome = await projectWith(archive, ['moved']).build();

    expect(reasons(outcome)).toEqual([`redirects out of the open archive, to ${closed}`]);
    expect(fetch).not.toHaveBeenCalledWith(closed, expect.anything());
  });
});

describe('an archive that cannot be reached', () => {
  it('is called "no network" at once, before anything is written', async () => {
    const archive = await startArchive();
    archive.close();
    const project = projectWith(archive, numbered(50));

    await expect(project.build()).rejects.toThrow(/^No network: .*Test archive.*--offline/);
    expect(fetch).toHaveBeenCalledTimes(1);
    expect(filesIn(project.assetsDir)).toEqual([]);
  });

  it('does not keep the others from downloading', async () => {
    const archives = { up: await startArchive(), down: await startArchive() };
    archives.down.close();
    const project = projectWith({ address: (name) => archives[name].address(name) }, [
      'down',
      'up',
    ]);
    const outcome = await project.build({ archives: [archives.down.rules, archives.up.rules] });

    expect(outcome.bundled).toBe(1);
    expect(reasons(outcome)).toEqual(['no answer (ECONNREFUSED)']);
  });

  it('is left alone once it keeps failing', async () => {
    const names = numbered(MAX_FAILURES_IN_A_ROW + 5);
    const handlers = Object.fromEntries(names.map((name) => [name, sendStatus(500)]));
    const archive = await startArchive(handlers, { downloadsAtOnce: 1 });
    const project = projectWith(archive, names);
    await project.build();

    expect(new Set(archive.asked()).size).toBe(MAX_FAILURES_IN_A_ROW);
    expect(project.printed()).toContain('Skipped 5: Test archive keeps failing');
  });
});
