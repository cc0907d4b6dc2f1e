import { render, screen } from '@testing-library/react-native';

import { CheckedItemCard } from './CheckedItemCard';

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
