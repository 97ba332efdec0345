import { CallButtons } from '../../../components/CallButtons';
import { Screen } from '../../../components/Screen';

export default function Emergency() {
  return (
    <Screen accountBanner={false}>
      <CallButtons />
    </Screen>
  );
}
