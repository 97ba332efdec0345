import { useState } from 'react';
import { useText } from '#hooks/useText';
import { Button } from '../Button';
import { TextField } from './TextField';

/** A one-time code of six digits, or a `long` one, which has letters too. */
export const CodeField = ({ long, ...props }) => (
  <TextField
    // A phone changes its keyboard only for a new input.
    key={long ? 'long' : 'short'}
    leftToRight
    autoCapitalize="characters"
    autoCorrect={false}
    inputMode={long ? 'text' : 'numeric'}
    autoComplete="one-time-code"
    {...props}
  />
);

/** The form's `second_factor`: from the authenticator app, or a recovery code. */
export function SecondFactorField(props) {
  const t = useText();
  const [long, setLong] = useState(false);
  return (
    <>
      <CodeField
        name="second_factor"
        label={t(long ? 'auth.recoveryCode' : 'auth.factorCode')}
        long={long}
        {...props}
      />
      <Button kind="text" small onPress={() => setLong(!long)}>
        {t(long ? 'auth.useFactor' : 'auth.useRecovery')}
      </Button>
    </>
  );
}
