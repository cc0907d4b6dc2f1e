import { Screen } from '@/components/ui/Screen';

export default function ProfileSetupScreen() {
  return <Screen>{null}</Screen>;
}
