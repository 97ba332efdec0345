import { openWebsite } from '#services/links';
import { Button } from './Button';

export const WebsiteButton = ({ url, ...props }) => (
  <Button small kind="secondary" icon="open-in-new" onPress={() => openWebsite(url)} {...props} />
);
