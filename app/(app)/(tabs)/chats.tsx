import { Screen } from '@/components/ui/Screen';

export default function ChatsScreen() {
  return <Screen>{null}</Screen>;
}
