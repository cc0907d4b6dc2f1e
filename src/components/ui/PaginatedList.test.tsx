import { render, screen } from '@testing-library/react-native';

import { errors } from '@/i18n/vi/errors';

import { PaginatedList, type ListQuery } from './PaginatedList';
import { Text } from './Text';

describe('PaginatedList', () => {
  function renderList(query: Partial<ListQuery>, items: string[] = []) {
    render(
      <PaginatedList
        query={{
          isPending: false,
          isPaused: false,
          isFetching: false,
          error: null,
          refetch: jest.fn(),
          ...query,
        }}
        items={items}
        renderItem={({ item }) => <Text>{item}</Text>}
        empty={<Text>empty</Text>}
      />,
    );
  }

  test('shows a skeleton while the first page loads', () => {
    renderList({ isPending: true });
    expect(screen.getByRole('progressbar', { name: 'Đang tải' })).toBeOnTheScreen();
  });

  test('shows the offline error when the first page is paused', () => {
    renderList({ isPending: true, isPaused: true });
    expect(screen.getByText(errors.offline)).toBeOnTheScreen();
  });

  test('shows the empty state for a loaded list without items', () => {
    renderList({});
    expect(screen.getByText('empty')).toBeOnTheScreen();
  });

  test('keeps cached items when a refresh fails', async () => {
    renderList({ error: 'offline' }, ['cached item']);
    expect(await screen.findByText('cached item')).toBeOnTheScreen();
  });
});
