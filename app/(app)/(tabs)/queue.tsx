import { Screen } from '@/components/ui/Screen';

export default function QueueScreen() {
  return <Screen>{null}</Screen>;
}
