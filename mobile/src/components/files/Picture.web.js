import { useBlobUrl } from '#hooks/useBlobUrl';

const WHOLE = { flex: 1, width: '100%', minHeight: 0, objectFit: 'contain' };

export const Picture = ({ file, type, title }) => <img alt={title} src={useBlobUrl(file, type)} style={WHOLE} />;
