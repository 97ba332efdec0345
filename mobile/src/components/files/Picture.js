import { Image } from 'react-native';
import { fileAt } from '#services/storage/fileAt';
import { layout } from '#styles/layout';

export const Picture = ({ file, title }) => (
  <Image alt={title} source={{ uri: fileAt(file.stored).uri }} resizeMode="contain" style={layout.fill} />
);
