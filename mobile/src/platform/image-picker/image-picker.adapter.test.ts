import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { imagePickerAdapter } from './image-picker.adapter';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const saveAsync = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  saveAsync.mockResolvedValue({ uri: 'file:///cache/downscaled.jpg' });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  });
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  (launchCameraAsync as jest.Mock).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/camera.jpg' }],
  });
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/a.heic' }],
  });
});

describe('pickImage', () => {
  it('returns a re-encoded JPEG instead of the original', async () => {
    expect(await imagePickerAdapter.pickImage('library')).toEqual({
      status: 'picked',
      cacheUri: 'file:///cache/downscaled.jpg',
    });
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  it('limits both sides to 1800 px', async () => {
    await imagePickerAdapter.pickImage('camera');
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///cache/camera.jpg', {
      maxWidth: 1800,
      maxHeight: 1800,
    });
  });

  it('does not launch the camera without permission', async () => {
    (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
    expect(await imagePickerAdapter.pickImage('camera')).toEqual({ status: 'denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it('requests no permission for the library', async () => {
    await imagePickerAdapter.pickImage('library');
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports a cancelled picker', async () => {
    (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });
    expect(await imagePickerAdapter.pickImage('library')).toEqual({ status: 'cancelled' });
  });
});

it.each([
  [
    { canceled: false, assets: [{ uri: 'file:///cache/camera.jpg' }] },
    { status: 'picked', cacheUri: 'file:///cache/downscaled.jpg' },
  ],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read the file' }, { status: 'cancelled' }],
  [null, { status: 'cancelled' }],
])('recoverImage converts the pending result %j', async (pendingResult, expectedResult) => {
  (getPendingResultAsync as jest.Mock).mockResolvedValue(pendingResult);
  expect(await imagePickerAdapter.recoverImage()).toEqual(expectedResult);
});
