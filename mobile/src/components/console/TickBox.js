import { IconButton } from '../IconButton';

/** A checkbox for a row, named by `label`. */
export const TickBox = ({ ticked, label, disabled, onPress }) => (
  <IconButton
    role="checkbox"
    aria-checked={ticked}
    icon={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    // A browser gives only buttons the space key.
    onKeyDown={(event) => {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    }}
    {...{ label, disabled, onPress }}
  />
);
