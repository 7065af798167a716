import * as fileSystem from '@dr.pogodin/react-native-fs';
import type { CloudContainer } from '../../services/CloudContainer';
import type { ImageResizer } from '../../services/ImageResizer';
import { PhoneMediaStore } from '../PhoneMediaStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

const { copyFile, exists, moveFile, readdir, unlink } = jest.mocked(fileSystem);
const SOURCE_URI = 'file:///source.jpg';
const contentByPath = new Map<string, string>();

function toPath(uri: string): string {
  return uri.replace('file://', '');
}

function listPaths(uri: string): string[] {
  return [...contentByPath.keys()].filter(path => `${path}/`.startsWith(`${toPath(uri)}/`));
}

/** As on iOS, a copy fails when the destination exists, and a removal when the path does not. */
function simulateFileSystem(): void {
  async function copyContent(sourceUri: string, destinationPath: string): Promise<void> {
    const content = contentByPath.get(toPath(sourceUri));
    if (content === undefined || contentByPath.has(destinationPath)) {
      throw new Error(`Cannot copy ${sourceUri} to ${destinationPath}`);
    }
    contentByPath.set(destinationPath, content);
  }

  copyFile.mockImplementation(copyContent);
  moveFile.mockImplementation(async (sourcePath, destinationPath) => {
    await copyContent(sourcePath, destinationPath);
    contentByPath.delete(sourcePath);
  });
  exists.mockImplementation(async path => listPaths(path).length > 0);
  readdir.mockImplementation(async path =>
    listPaths(path).map(file => file.slice(path.length + 1)),
  );
  unlink.mockImplementation(async path => {
    if (listPaths(path).length === 0) {
      throw new Error(`ENOENT: ${path}`);
    }
    listPaths(path).forEach(file => contentByPath.delete(file));
  });
}

const imageResizer: ImageResizer = {
  async resizeImage(uri, maxEdge) {
    contentByPath.set('/cache/resized', `${contentByPath.get(toPath(uri))} at ${maxEdge}`);
    return { uri: 'file:///cache/resized', width: maxEdge, height: maxEdge };
  },
  discardImage: image => unlink(image.uri),
};
const container = {
  uploadFile: jest.fn(),
  getFileState: jest.fn(),
  downloadFile: jest.fn(),
  removeFile: jest.fn(),
  removeAllFiles: jest.fn(),
} satisfies CloudContainer;
const mediaStore = new PhoneMediaStore(imageResizer, container);

beforeEach(() => {
  jest.resetAllMocks();
  simulateFileSystem();
  contentByPath.clear();
  contentByPath.set('/source.jpg', 'photo');
});

it('stores the photo and its thumbnail, and leaves no temporary file', async () => {
  await mediaStore.put('a', SOURCE_URI);
  expect(Object.fromEntries(contentByPath)).toEqual({
    '/source.jpg': 'photo',
    '/documents/photos/a.jpg': 'photo',
    '/documents/photos/a.thumbnail.jpg': 'photo at 640',
  });
});

it('replaces the files of a stored photo', async () => {
  await mediaStore.put('a', SOURCE_URI);
  contentByPath.set('/source.jpg', 'restored');
  await mediaStore.put('a', SOURCE_URI);
  expect(contentByPath.get('/documents/photos/a.jpg')).toBe('restored');
});

it('leaves no truncated file when the disk fills during a copy', async () => {
  copyFile.mockImplementation(async (_, destinationPath) => {
    contentByPath.set(destinationPath, 'pho');
    throw new Error('ENOSPC');
  });
  await expect(mediaStore.put('a', SOURCE_URI)).rejects.toThrow('ENOSPC');
  expect([...contentByPath.keys()]).toEqual(['/source.jpg']);
});

it.each([
  ['full', 'file:///documents/photos/a.jpg'],
  ['thumbnail', 'file:///documents/photos/a.thumbnail.jpg'],
] as const)('resolves the %s file against the documents directory', async (size, expectedUrl) => {
  await mediaStore.put('a', SOURCE_URI);
  await expect(mediaStore.getUrl('a', size)).resolves.toBe(expectedUrl);
});

it('returns null for a photo without a file', async () => {
  await expect(mediaStore.getUrl('a')).resolves.toBeNull();
});

it('lists each photo once, including one that has only a thumbnail', async () => {
  await mediaStore.put('a', SOURCE_URI);
  contentByPath.set('/documents/photos/b.thumbnail.jpg', 'thumbnail');
  contentByPath.set('/documents/photos/.DS_Store', '');
  await expect(mediaStore.listPhotoIds()).resolves.toEqual(['a', 'b']);
});

it('lists nothing before the directory exists', async () => {
  await expect(mediaStore.listPhotoIds()).resolves.toEqual([]);
  expect(readdir).not.toHaveBeenCalled();
});

it('removes both files of one photo', async () => {
  await mediaStore.put('a', SOURCE_URI);
  await mediaStore.put('b', SOURCE_URI);
  await mediaStore.remove('a');
  await expect(mediaStore.listPhotoIds()).resolves.toEqual(['b']);
});

it('resolves when the photo to remove has no files', async () => {
  await expect(mediaStore.remove('a')).resolves.toBeUndefined();
});

it('removes all photos', async () => {
  await mediaStore.put('a', SOURCE_URI);
  await mediaStore.removeAll();
  expect([...contentByPath.keys()]).toEqual(['/source.jpg']);
});

describe('the mirror', () => {
  it('is absent without a container', () => {
    expect(new PhoneMediaStore(imageResizer, null).mirror).toBeNull();
  });

  it('uploads the full-size file', async () => {
    await mediaStore.mirror?.upload('a');
    expect(container.uploadFile).toHaveBeenCalledWith('a.jpg', '/documents/photos/a.jpg');
  });

  it('reports the container’s state of the file', async () => {
    container.getFileState.mockResolvedValue('uploading');
    await expect(mediaStore.mirror?.getState('a')).resolves.toBe('uploading');
    expect(container.getFileState).toHaveBeenCalledWith('a.jpg');
  });

  it('stores a download with a new thumbnail, and leaves no temporary file', async () => {
    container.downloadFile.mockImplementation(async (_: string, destinationPath: string) => {
      contentByPath.set(destinationPath, 'downloaded');
      return true;
    });
    await expect(mediaStore.mirror?.download('a')).resolves.toBe(true);
    expect([...contentByPath.values()]).toEqual(['photo', 'downloaded at 640', 'downloaded']);
  });

  it('resolves to false when the container lacks the file', async () => {
    container.downloadFile.mockResolvedValue(false);
    await expect(mediaStore.mirror?.download('a')).resolves.toBe(false);
  });

  it('removes a file from the container by its name', async () => {
    await mediaStore.mirror?.remove('a');
    expect(container.removeFile).toHaveBeenCalledWith('a.jpg');
  });
});
