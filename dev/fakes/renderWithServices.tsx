import { render, renderHook } from '@testing-library/react-native';
import {
  Fragment,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { Services } from '../../src/services/services';
import { ServicesProvider } from '../../src/services/ServicesContext';
import { createFakeDevice } from './createFakeDevice';
import { createFakeServices } from './createFakeServices';
import type { DeviceUpdate } from './deviceState';

interface RenderOptions {
  /** Initial settings of the fake device. */
  device?: DeviceUpdate;
  /** Services that replace the fakes. */
  services?: Partial<Services>;
  /** Further providers, mounted inside `ServicesProvider`. */
  wrapper?: ComponentType<PropsWithChildren>;
}

function createEnvironment(options: RenderOptions) {
  const device = createFakeDevice(options.device);
  const services = { ...createFakeServices(device), ...options.services };
  const Providers = options.wrapper ?? Fragment;
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesProvider services={services}>
      <Providers>{children}</Providers>
    </ServicesProvider>
  );
  return { device, services, wrapper };
}

export function renderWithServices(
  element: ReactElement,
  options: RenderOptions = {},
) {
  const { wrapper, ...fakes } = createEnvironment(options);
  return { ...render(element, { wrapper }), ...fakes };
}

export function renderHookWithServices<Result>(
  useSubject: () => Result,
  options: RenderOptions = {},
) {
  const { wrapper, ...fakes } = createEnvironment(options);
  return { ...renderHook(useSubject, { wrapper }), ...fakes };
}
