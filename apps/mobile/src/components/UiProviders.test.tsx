import { render } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { createStandInServices } from '../../dev/standIns/createStandInServices';
import { nativeSystemUi } from '../services/native/systemUi';
import { ServicesContext } from '../services/ServicesContext';
import { UiProviders } from './UiProviders';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)(
  'passes the %s appearance to the platform as %s',
  (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    const services = { ...createStandInServices(), systemUi: nativeSystemUi };

    render(
      <ServicesContext value={services}>
        <UiProviders appearance={appearance}>{null}</UiProviders>
      </ServicesContext>,
    );

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  },
);
