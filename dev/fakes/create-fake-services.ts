import type { Services } from '../../mobile/src/platform/services';
import {
  createFakeHeadlessServices,
  type FakeHeadlessServices,
  type FakeServiceOptions,
} from './create-fake-headless-services';
import { createFakeSystemUi, type FakeSystemUi } from './fake-system-ui';
import { FakeDatePicker } from './FakeDatePicker';

export type FakeServices = Services & FakeHeadlessServices & { systemUi: FakeSystemUi };

export function createFakeServices(options: FakeServiceOptions): FakeServices {
  return {
    ...createFakeHeadlessServices(options),
    DatePicker: FakeDatePicker,
    map: { TileMap: null },
    systemUi: createFakeSystemUi(),
  };
}
