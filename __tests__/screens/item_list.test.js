// Archive's list and its filters, as a phone runs them.
import '../support/stores';
import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {when} from 'mobx';
import {Dimensions, StyleSheet} from 'react-native';
import FilterBar from '../../src/components/archive/filter_bar';
import ItemList from '../../src/components/archive/item_list';
import Archive from '../../src/stores/Archive';
import Reading from '../../src/stores/Reading';
import {addLink, addPath} from '../storage/support';

jest.mock('../../src/stores/Editor', () => ({}));

beforeEach(async () => {
  const [category] = await addPath('Research');
  await addLink(category);
  await Archive.refresh();
});

test('scrolling the list has reading wait until it rests', async () => {
  render(
    <NavigationContainer>
      <ItemList />
    </NavigationContainer>,
  );
  await screen.findByTestId('item-row');
  expect(Reading.is_scrolling).toBe(false);

  fireEvent.scroll(screen.getByTestId('item-list'), {
    nativeEvent: {contentOffset: {y: 10}},
  });
  expect(Reading.is_scrolling).toBe(true);
  await act(() => when(() => !Reading.is_scrolling));
});

test.each([
  [1, 96],
  [1.25, 120],
  [3, 144],
])('with text at %d×, the search keeps %d px', (fontScale, flexBasis) => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});
  render(<FilterBar />);
  const [box] = screen.toJSON().children;
  expect(StyleSheet.flatten(box.props.style)).toMatchObject({flexBasis});
});
