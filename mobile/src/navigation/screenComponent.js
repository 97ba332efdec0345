import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '#components/CrashScreen';
import { onDemand } from '#components/onDemand';
import { InEmergency } from '#components/Screen';
import { Loading } from '#components/StateViews';
import { useSession } from '#hooks/useSession';
import { SignInGate } from '#screens/auth/signIn';

/** The component for a declared screen. A guest signs in where the screen would be, and so lands on it. */
export function screenComponent({ component, load, signedIn, forGuests, tab, emergency }) {
  const Content = component ?? onDemand(load, Loading);

  return function DeclaredScreen(props) {
    const { user } = useSession();
    if (signedIn && !user) return <SignInGate instead={forGuests} alerts={Boolean(tab)} />;
    return (
      <ErrorBoundary key={signedIn ? user.email : undefined} FallbackComponent={CrashScreen}>
        <InEmergency value={emergency}>
          <Content {...props} />
        </InEmergency>
      </ErrorBoundary>
    );
  };
}
