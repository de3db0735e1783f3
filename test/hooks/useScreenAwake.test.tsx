import {renderHook} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';
import {useScreenAwake} from '@hooks/useScreenAwake';
import {ServicesContext} from '@services/ServicesContext';
import {createTestDevice} from '../support/createTestDevice';

async function renderHolders(holderCount: number) {
  const {services} = await createTestDevice();
  const wrapper = ({children}: PropsWithChildren) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  const holders = Array.from({length: holderCount}, () =>
    renderHook(useScreenAwake, {wrapper, initialProps: true}),
  );
  return {keepAwake: services.keepAwake, holders};
}

it('keeps the screen awake while another holder remains', async () => {
  const {keepAwake, holders} = await renderHolders(2);

  holders[0]?.unmount();

  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();
});

it('deactivates once when the last holder releases', async () => {
  const {keepAwake, holders} = await renderHolders(3);

  holders.forEach(holder => holder.rerender(false));

  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
});
