import { lazy, Suspense } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { Loading } from '../components/StateViews';
import { useSession } from '../hooks/useSession';
import { SignInGate } from '../screens/auth/signIn';

/** The component for a declared screen. A guest signs in where the screen would be, and so lands on it. */
export function screenComponent({ component, load, signedIn }) {
  let Content = component ?? lazy(load);
  // `lazy` remembers a download that failed.
  const reload = () => (Content = component ?? lazy(load));
  const Current = (props) => <Content {...props} />;

  return function DeclaredScreen(props) {
    const { user } = useSession();
    if (signedIn && !user) return <SignInGate />;
    return (
      <CrashBoundary key={signedIn ? user.email : undefined} onRetry={reload}>
        <Suspense fallback={<Loading />}>
          <Current {...props} />
        </Suspense>
      </CrashBoundary>
    );
  };
}
