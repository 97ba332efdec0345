import { addStrings } from '#i18n';
import contentStrings from '#i18n/strings/editor/content';
import fieldStrings from '#i18n/strings/editor/fields';
import { ContentForm, ContentList } from '#screens/editor/content';
import declared from '../screens/editor/content';

addStrings(contentStrings, fieldStrings);

const pageFor = ({ name, section, parent }) =>
  function ContentPage(props) {
    return parent ? (
      <ContentForm {...props} section={section} list={parent} />
    ) : (
      <ContentList {...props} section={section} form={`${name}Form`} />
    );
  };

export default Object.fromEntries(declared.map((screen) => [screen.name, pageFor(screen)]));
