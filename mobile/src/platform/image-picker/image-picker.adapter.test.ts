import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createImagePickerAdapter } from './image-picker.adapter';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const saveAsync = jest.fn();
const imagePicker = createImagePickerAdapter();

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
    expect(await imagePicker.pickImage('library')).toEqual({
      status: 'picked',
      cacheUri: 'file:///cache/downscaled.jpg',
    });
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  it('limits both sides to 1800 px', async () => {
    await imagePicker.pickImage('camera');
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///cache/camera.jpg', {
      maxWidth: 1800,
      maxHeight: 1800,
    });
  });

  it('does not launch the camera without permission', async () => {
    (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
    expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it('requests no permission for the library', async () => {
    await imagePicker.pickImage('library');
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports a cancelled picker', async () => {
    (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });
    expect(await imagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
  });
});
