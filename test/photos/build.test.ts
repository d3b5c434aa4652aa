import { createHash } from 'node:crypto';
import { existsSync, rmSync, statSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { writeWhole } from '../../tools/photos/files';
import {
  filesIn,
  inTurn,
  numbered,
  picture,
  projectWith,
  reasons,
  sendPhoto,
  sendStatus,
  startArchive,
} from './support';

const sha256 = (text) => createHash('sha256').update(text).digest('hex');

describe('a second run', () => {
  it('fetches and encodes only what the first one missed', async () => {
    const archive = await startArchive({ late: inTurn(sendStatus(404), sendPhoto) });
    const project = projectWith(archive, ['early', 'late']);
    await project.build();
    const firstFile = statSync(project.assetFile(0));
    const progress = { start: jest.fn(), increment: jest.fn(), stop: jest.fn() };

    expect(await project.build({ progress })).toMatchObject({ bundled: 2, skipped: [] });
    expect(archive.asked().sort()).toEqual(['early', 'late', 'late']);
    expect(statSync(project.assetFile(0)).mtimeMs).toBe(firstFile.mtimeMs);
    expect(progress.start).toHaveBeenCalledWith(1, 0);
    expect(progress.increment).toHaveBeenCalledTimes(1);
  });

  it('rebuilds deleted assets from the cache, with no request', async () => {
    const archive = await startArchive();
    const project = projectWith(archive, ['oak']);
    await project.build();
    rmSync(project.assetsDir, { recursive: true });
    archive.close();

    expect(filesIn(project.cacheDir)).toEqual([sha256(archive.address('oak'))]);
    expect(await project.build()).toMatchObject({ bundled: 1 });
  });

  it('removes unlisted and half-written photos, and no other file', async () => {
    const project = projectWith(await startArchive(), ['kept', 'dropped']);
    await project.build();
    const others = ['drawings/7/leaf.svg', 'photos/2024/holiday.jpg'];
    for (const file of [...others, 'photos/9/0123456789ab.avif.318']) {
      await writeWhole(path.join(project.assetsDir, file), Buffer.from('data'));
    }
    const [kept] = project.photos;
    await project.build({}, [kept]);

    expect(filesIn(project.assetsDir)).toEqual([...others, kept.row.file]);
    expect(existsSync(path.join(project.assetsDir, 'photos/9'))).toBe(false);
  });
});

it('builds offline from the cache, and leaves even its bad files alone', async () => {
  const archive = await startArchive();
  const project = projectWith(archive, ['cached', 'bad', 'absent']);
  const cacheFile = (name) => path.join(project.cacheDir, sha256(archive.address(name)));
  await writeWhole(cacheFile('cached'), await picture().jpeg().toBuffer());
  await writeWhole(cacheFile('bad'), Buffer.from('<html>'));
  const before = filesIn(project.cacheDir);
  const outcome = await project.build({ offline: true });

  expect(outcome.bundled).toBe(1);
  expect(reasons(outcome)).toEqual(['not a photo, perhaps an error page', 'not downloaded yet']);
  expect(filesIn(project.cacheDir)).toEqual(before);
  expect(fetch).not.toHaveBeenCalled();
});

it('stops, instead of skipping every photo, when it cannot write', async () => {
  const project = projectWith(await startArchive(), ['oak']);
  await writeWhole(project.assetsDir, Buffer.from('a file in the way'));
  await expect(project.build()).rejects.toMatchObject({ syscall: 'mkdir' });
  expect(filesIn(project.cacheDir)).toHaveLength(1);
});

describe('a strict run', () => {
  it('allows 5% to be missing, and no more', async () => {
    const archive = await startArchive({ dead: sendStatus(404) });
    const project = projectWith(archive, ['dead', ...numbered(19)]);

    expect(await project.build({ strict: true })).toMatchObject({ bundled: 19 });
    await expect(project.build({ strict: true }, project.photos.slice(0, 19))).rejects.toThrow(
      '1 of 19 photos are missing; a store build allows 5%.',
    );
  });

  it('fails over 350 MB', async () => {
    const project = projectWith(await startArchive(), ['oak']);
    await project.build();
    truncateSync(project.assetFile(0), 351e6);
    await expect(project.build({ strict: true })).rejects.toThrow('The photos take 351.0 MB');
  });
});
