import { Screen } from '@/components/ui/Screen';

export default function SignInScreen() {
  return <Screen>{null}</Screen>;
}
