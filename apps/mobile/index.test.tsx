import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { createStandInSqlite } from './dev/standIns/sqlite';
import type { SqlValue } from './src/services/sqlite';
import { nativeModules } from './testing/nativeModules';

const { OPSQLite, RNAsyncStorage, RNBootSplash, RNCNetInfo } = nativeModules;

// RTK Query's cache timers would keep the process alive for a minute.
jest.useFakeTimers({ advanceTimers: true });

let registeredName: string;
let NativeApp: ComponentType;

beforeAll(() => {
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, getComponent) => {
      registeredName = name;
      NativeApp = getComponent();
      return name;
    });
  require('./index');
});

it('registers the component that the native projects start', () => {
  expect(registeredName).toBe('Ginnel');
});

it('replaces the launch screen with the age gate', async () => {
  await renderAsync(<NativeApp />);

  expect(await screen.findByText('Are you 18 or over?')).toBeOnTheScreen();
  expect(RNBootSplash.hide).toHaveBeenCalled();
});

it('stores nothing and checks no connection before the age gate is passed', async () => {
  await renderAsync(<NativeApp />);
  await screen.findByText('Are you 18 or over?');

  expect(OPSQLite.open).not.toHaveBeenCalled();
  expect(RNAsyncStorage.setValues).not.toHaveBeenCalled();
  expect(RNCNetInfo.getCurrentState).not.toHaveBeenCalled();
});

it('migrates the native database after the age gate', async () => {
  const connection = await createStandInSqlite().openDatabase();
  OPSQLite.open.mockReturnValue({
    executeRaw: async (sql: string, parameters: SqlValue[]) => ({
      rawRows: await connection.execute(sql, parameters),
    }),
  });
  RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'none',
    isConnected: false,
  });
  await renderAsync(<NativeApp />);

  await userEvent.press(await screen.findByRole('button', { name: 'Yes' }));
  await screen.findByRole('button', { name: 'Allow location' });

  expect(await connection.execute('SELECT count(*) FROM drinks')).toEqual([
    [0],
  ]);
});
