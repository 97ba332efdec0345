import { ErrorState } from '../components/StateViews';

export default function EditorNavigator() {
  return <ErrorState error="editors_only" />;
}
