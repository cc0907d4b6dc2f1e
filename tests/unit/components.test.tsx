import { fireEvent, render, screen } from '@testing-library/react-native';

import { CheckedItemCard } from '@/components/customs/CheckedItemCard';
import { Button } from '@/components/ui/Button';
import { NumberStepper } from '@/components/ui/NumberStepper';
import { PaginatedList, type ListQuery } from '@/components/ui/PaginatedList';
import { Text } from '@/components/ui/Text';
import { errors } from '@/i18n/vi/errors';

test('a loading Button ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Lưu" isLoading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Lưu' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('NumberStepper disables its increase button at max', () => {
  render(<NumberStepper label="Số kiện" value={50} min={1} max={50} onChange={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Tăng Số kiện' })).toBeDisabled();
});

describe('CheckedItemCard', () => {
  const item = {
    name: 'Chà bông',
    category: 'food',
    verdict: 'prohibited',
    note: '',
    authority: 'MAFF',
  } as const;

  test('links a source under the name of its site', () => {
    render(<CheckedItemCard item={{ ...item, source_url: 'https://www.example.com/rule' }} />);
    expect(screen.getByRole('link', { name: 'Nguồn: example.com' })).toBeOnTheScreen();
  });

  test('marks a rule without a source as not verified', () => {
    render(<CheckedItemCard item={item} />);
    expect(screen.getByText('Chưa được kiểm chứng')).toBeOnTheScreen();
  });
});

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
