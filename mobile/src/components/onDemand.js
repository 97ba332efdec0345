import { useEffect, useState } from 'react';
import { addLaterStrings } from '#i18n';

/**
 * A component that is downloaded when first shown, with `Waiting` in its place until then. React's `lazy` would hold
 * the spinner for 300 ms however soon the download ends. A failure is thrown, and the next mount tries again.
 */
export function onDemand(load, Waiting) {
  let loaded;
  return function OnDemand(props) {
    const [outcome, setOutcome] = useState(loaded);
    useEffect(() => {
      if (outcome) return;
      Promise.all([load(), addLaterStrings()]).then(
        ([{ default: Content }]) => setOutcome((loaded = { Content })),
        (error) => setOutcome({ error }),
      );
    }, [outcome]);

    if (!outcome) return <Waiting {...props} />;
    if (!outcome.Content) throw outcome.error;
    return <outcome.Content {...props} />;
  };
}
