import { fireEvent, render, screen } from '@testing-library/react-native';

import type { CheckedItem } from '@/api/generated';
import { ServicesContext } from '@/device/services';

import { createTestServices } from '../../../tests/support/services';
import { CheckedItemCard } from './CheckedItemCard';

function renderCard(item: CheckedItem) {
  const services = createTestServices();
  render(
    <ServicesContext value={services}>
      <CheckedItemCard item={item} />
    </ServicesContext>,
  );
  return services;
}

describe('CheckedItemCard', () => {
  const item = {
    name: 'Chà bông',
    category: 'food',
    verdict: 'prohibited',
    note: '',
    authority: 'MAFF',
  } as const;

  test('links a source under the name of its site', () => {
    renderCard({ ...item, source_url: 'https://www.example.com/rule' });
    expect(screen.getByRole('link', { name: 'Nguồn: example.com' })).toBeOnTheScreen();
  });

  test('opens a source through the system service', () => {
    const { system } = renderCard({ ...item, source_url: 'https://www.example.com/rule' });
    fireEvent.press(screen.getByRole('link'));
    expect(system.openedUrls).toEqual(['https://www.example.com/rule']);
  });

  test('marks a rule without a source as not verified', () => {
    renderCard(item);
    expect(screen.getByText('Chưa được kiểm chứng')).toBeOnTheScreen();
  });
});
