import { startWebStack } from '../../dev/stack/webStack';

export default async function globalSetup() {
  const stack = await startWebStack();
  return stack.stop;
}
