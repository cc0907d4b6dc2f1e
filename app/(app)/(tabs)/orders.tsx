import { Screen } from '@/components/ui/Screen';

export default function OrdersScreen() {
  return <Screen>{null}</Screen>;
}
