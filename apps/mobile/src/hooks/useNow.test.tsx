import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createStandInServices } from '../../dev/standIns/createStandInServices';
import { ServicesContext } from '../services/ServicesContext';
import { useNow } from './useNow';

function renderUseNow(initialTime: string) {
  const services = createStandInServices();
  services.clock.setNow(initialTime);
  const { result } = renderHook(useNow, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  return { services, result };
}

jest.useFakeTimers();

it('updates at the start of the next minute', () => {
  const { services, result } = renderUseNow('2027-01-16T23:59:45Z');
  services.clock.setNow('2027-01-17T00:00Z');

  act(() => jest.advanceTimersByTime(15_000));

  expect(result.current).toEqual(new Date('2027-01-17T00:00Z'));
});

it('updates on return to the foreground', () => {
  const { services, result } = renderUseNow('2027-01-16T20:00Z');
  services.clock.setNow('2027-01-17T09:00Z');

  act(() => services.appLifecycle.setIsInForeground(true));

  expect(result.current).toEqual(new Date('2027-01-17T09:00Z'));
});
