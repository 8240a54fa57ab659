import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PagedCardList } from './PagedCardList';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

function createList(searchKey, loadMore) {
  const items = [1, 2, 3].map((number) => `${searchKey} ${number}`);
  return (
    <PagedCardList
      list={{ items, loadMore, isError: false, retry: jest.fn() }}
      leadingCount={2}
      scrollResetKey={searchKey}
      getKey={(item) => item}
      renderItem={(item) => <Text>{item}</Text>}
    />
  );
}

const endDelay = () => act(() => jest.advanceTimersByTime(1000));

/** Shows one search in full and then starts another. Returns the second one's `loadMore`. */
function changeSearch() {
  render(createList('first', jest.fn()));
  endDelay();
  const loadMore = jest.fn();
  screen.rerender(createList('second', loadMore));
  return loadMore;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows only the leading items of a new search', () => {
  changeSearch();

  expect(screen.getAllByText(/\d$/).map(({ props }) => props.children)).toEqual(['second 1', 'second 2']);
});

it('asks for no page while the other items are postponed', () => {
  expect(changeSearch()).not.toHaveBeenCalled();
});

it('asks for the next page after the delay', () => {
  const loadMore = changeSearch();

  endDelay();

  expect(loadMore).toHaveBeenCalled();
});
