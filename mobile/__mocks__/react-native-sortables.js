// Dragging needs a real screen, so it is tested in the browser. Here the list only draws its rows.
import { Fragment } from 'react';

export default {
  Grid: ({ data, renderItem }) =>
    data.map((item, index) => <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>),
  Handle: ({ children }) => children,
};
