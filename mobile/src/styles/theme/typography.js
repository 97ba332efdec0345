const style = (fontSize, lineHeight, fontWeight) => ({ fontSize, lineHeight, fontWeight, letterSpacing: 0 });

export const type = {
  hero: style(28, 36, '700'),
  title: style(24, 32, '700'),
  section: style(20, 28, '700'),
  heading: style(18, 26, '600'),
  strong: style(16, 24, '600'),
  body: style(16, 24, '400'),
  label: style(14, 20, '600'),
  small: style(14, 20, '400'),
  caption: style(12, 18, '500'),
};
