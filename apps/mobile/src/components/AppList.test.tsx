import { act, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppList } from './AppList';

function buildList(names: string[]) {
  return (
    <AppList
      data={names}
      keyExtractor={name => name}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

function getCellLayoutHandler(name: string) {
  let element = screen.getByText(name).parent;
  while (element && !element.props.onLayout) {
    element = element.parent;
  }
  return element?.props.onLayout;
}

describe('AppList', () => {
  it.each([
    ['was removed', ['first']],
    ['has moved up', ['second']],
  ])(
    'accepts a late layout event from a row that %s',
    async (_name, remainingNames) => {
      await renderAsync(buildList(['first', 'second']));
      const handleLayout = getCellLayoutHandler('second');

      await screen.rerenderAsync(buildList(remainingNames));

      const event = { nativeEvent: { layout: { width: 100, height: 100 } } };
      expect(() => act(() => handleLayout(event))).not.toThrow();
    },
  );
});
