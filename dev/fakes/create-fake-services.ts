import type { HeadlessServices, Services } from '../../mobile/src/platform/services';
import {
  createFakeHeadlessServices,
  type FakeHeadlessServices,
  type FakeServiceOptions,
} from './create-fake-headless-services';
import { createFakeSystemUi, type FakeSystemUi } from './fake-system-ui';
import { FakeDatePicker } from './FakeDatePicker';

type FakeScreenServices = Omit<Services, keyof HeadlessServices> & { systemUi: FakeSystemUi };

export type FakeServices = FakeHeadlessServices & FakeScreenServices;

export function createFakeScreenServices(): FakeScreenServices {
  return { appVersion: '1.0.0', DatePicker: FakeDatePicker, map: { TileMap: null }, systemUi: createFakeSystemUi() };
}

export function createFakeServices(options: FakeServiceOptions): FakeServices {
  return { ...createFakeHeadlessServices(options), ...createFakeScreenServices() };
}
