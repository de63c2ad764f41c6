import { beforeEach, expect, jest, test } from '@jest/globals';
import type { PhotoShape } from '@warraq/domain/image-url';
import { limits } from '@warraq/domain/limits';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import assert from 'node:assert';
import { randomBytes } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';

import type { PhotoSource } from './device';
import { photos } from './photos';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const manipulator = jest.mocked<{ manipulate: (uri: string) => unknown }>(ImageManipulator);
const launchLibrary = jest.mocked<() => Promise<unknown>>(ImagePicker.launchImageLibraryAsync);
const launchCamera = jest.mocked<() => Promise<unknown>>(ImagePicker.launchCameraAsync);
const pendingResult = jest.mocked<() => Promise<unknown>>(ImagePicker.getPendingResultAsync);
const askForCamera = jest.mocked<() => Promise<unknown>>(ImagePicker.requestCameraPermissionsAsync);

/** The native manipulator, played by sharp. Like both real ones, it applies EXIF as it loads. */
function manipulate(uri: string) {
  const steps = sharp(Buffer.from(new File(uri).bytesSync())).autoOrient();
  const context = {
    crop(area: { originX: number; originY: number; width: number; height: number }) {
      steps.extract({ ...area, left: area.originX, top: area.originY });
      return context;
    },
    resize(size: { width: number; height: number }) {
      steps.resize({ ...size, fit: 'fill' });
      return context;
    },
    async renderAsync() {
      const { data, info } = await steps.clone().raw().toBuffer({ resolveWithObject: true });
      async function saveAsync({
        format,
        compress = 1,
      }: {
        format: 'jpeg' | 'png';
        compress?: number;
      }) {
        const file = new File(Paths.cache, `rendered-${compress}.${format}`);
        const encoded = sharp(data, { raw: info }).toFormat(format, {
          quality: Math.round(compress * 100),
        });
        file.write(await encoded.toBuffer());
        return { uri: file.uri };
      }
      return { width: info.width, height: info.height, saveAsync, release: jest.fn() };
    },
    release: jest.fn(),
  };
  return context;
}

function plain(width: number, height: number, background = 'white') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Random grey pixels, which JPEG can barely compress. */
function noise(width: number, height: number) {
  const raw = { width, height, channels: 1 } as const;
  return sharp(randomBytes(width * height), { raw }).jpeg({ quality: 100 });
}

async function pick(image: Sharp, shape: PhotoShape = 'original', source: PhotoSource = 'library') {
  const original = new File(Paths.cache, 'original');
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  original.write(data);
  const launch = source === 'camera' ? launchCamera : launchLibrary;
  launch.mockResolvedValue({ assets: [{ uri: original.uri, mimeType: `image/${info.format}` }] });

  const picked = await photos.pick(source, shape);
  assert(typeof picked === 'object');
  const file = new File(photos.uriOf(picked.name));
  return { name: picked.name, file, saved: sharp(Buffer.from(file.bytesSync())) };
}

beforeEach(() => {
  jest.resetAllMocks();
  manipulator.manipulate.mockImplementation(manipulate);
  photos.list().forEach(photos.remove);
});

test('a 4000×3000 photo with EXIF rotation 6 ends upright at 1200×1600', async () => {
  // Rotation 6 means that the stored left edge is the top.
  const blackOnTop = plain(2000, 3000).extend({ left: 2000, background: 'black' });

  const { saved } = await pick(blackOnTop.jpeg().withMetadata({ orientation: 6 }));

  const { data, info } = await saved.greyscale().raw().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 1200, height: 1600 });
  expect({ topRight: data[1199], bottomLeft: data.at(-1200) }).toEqual({
    topRight: 0,
    bottomLeft: 255,
  });
});

test('a detailed photo is brought down to 250 KB', async () => {
  const { file } = await pick(noise(1600, 500));
  expect(file.size).toBeLessThanOrEqual(250 * 1024);
});

test('a photo too detailed for 250 KB is kept, within the server’s limit', async () => {
  const { file } = await pick(noise(900, 900));
  expect(file.size).toBeGreaterThan(250 * 1024);
  expect(file.size).toBeLessThanOrEqual(limits.photoBytes);
});

test('a photo in another format is saved as JPEG', async () => {
  const { saved } = await pick(plain(40, 30).tiff());
  expect((await saved.metadata()).format).toBe('jpeg');
});

test('a logo keeps its clear background', async () => {
  const { saved } = await pick(plain(40, 40, 'black').ensureAlpha(0).png(), 'square');
  expect((await saved.stats()).isOpaque).toBe(false);
});

test('a logo ends square even when the editor left it oblong', async () => {
  const { saved } = await pick(plain(400, 300).jpeg(), 'square');
  expect(await saved.metadata()).toMatchObject({ width: 300, height: 300 });
});

test('a product photo skips the editor, which would crop it square on iOS', async () => {
  await pick(plain(40, 30).jpeg());
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsEditing: false }),
  );
});

test('a photo waits in the documents folder, which the system does not purge', async () => {
  const { name } = await pick(plain(40, 30).jpeg());

  const uri = `${Paths.document.uri}photos/${name}`;
  expect(await photos.uploadPart(name)).toEqual({ uri, name, type: 'image/jpeg' });
});

test('a photo from the camera is listed with the waiting ones', async () => {
  askForCamera.mockResolvedValue({ granted: true });
  const { name } = await pick(plain(40, 30).jpeg(), 'original', 'camera');
  expect(photos.list()).toEqual([name]);
});

test('a removed photo has nothing to upload', async () => {
  const { name } = await pick(plain(40, 30).jpeg());
  photos.remove(name);
  expect(await photos.uploadPart(name)).toBeNull();
});

test('a refused camera is reported as denied', async () => {
  askForCamera.mockResolvedValue({ granted: false });
  expect(await photos.pick('camera', 'original')).toBe('denied');
});

test('closing the picker is reported as cancelled', async () => {
  launchLibrary.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pick('library', 'original')).toBe('cancelled');
});

test('a photo taken while the system ended the app waits with the others', async () => {
  const taken = new File(Paths.cache, 'taken');
  taken.write(await plain(40, 30).jpeg().toBuffer());
  pendingResult.mockResolvedValue({ assets: [{ uri: taken.uri }] });

  expect([await photos.recover()]).toEqual(photos.list());
});

test.each([null, { code: 'ERR_CAMERA' }])('a pending result of %j is no photo', async (result) => {
  pendingResult.mockResolvedValue(result);
  expect(await photos.recover()).toBeNull();
});
