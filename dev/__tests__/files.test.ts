import { createFakeArchive } from '../fakes/archive';
import { createFakeFileSystem } from '../fakes/fileSystem';

describe('fake file system', () => {
  it('rejects a copy onto an existing file', async () => {
    const fileSystem = createFakeFileSystem();
    await fileSystem.writeText('/app/cache/a', 'a');
    await fileSystem.writeText('/app/cache/b', 'b');
    await expect(
      fileSystem.copyFile('/app/cache/a', '/app/cache/b'),
    ).rejects.toThrow('EEXIST');
  });

  it('rejects a write into a missing directory', async () => {
    await expect(
      createFakeFileSystem().writeText('/app/cache/missing/a', 'a'),
    ).rejects.toThrow('ENOENT');
  });

  it('reads appended text in order', async () => {
    const fileSystem = createFakeFileSystem();
    await fileSystem.writeText('/app/cache/a', '叶');
    await fileSystem.appendText('/app/cache/a', '历');
    expect(await fileSystem.readText('/app/cache/a')).toBe('叶历');
  });
});

describe('fake archive', () => {
  it('extracts the files that it archived', async () => {
    const fileSystem = createFakeFileSystem();
    const archive = createFakeArchive(fileSystem);
    await fileSystem.makeDirectory('/app/cache/input/photos');
    await fileSystem.writeText('/app/cache/input/photos/a', 'photo');
    await archive.create('/app/cache/input', '/app/cache/a.zip', () => {});
    await archive.extract('/app/cache/a.zip', '/app/cache/output', () => {});
    expect(await fileSystem.readText('/app/cache/output/photos/a')).toBe(
      'photo',
    );
  });

  it('rejects a file that is not a ZIP', async () => {
    const fileSystem = createFakeFileSystem();
    await fileSystem.writeText('/app/cache/a.zip', '{}');
    await expect(
      createFakeArchive(fileSystem).listEntries('/app/cache/a.zip'),
    ).rejects.toThrow('invalid zip data');
  });
});
