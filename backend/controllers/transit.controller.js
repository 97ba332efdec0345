import * as transit from '../services/transit.service.js';

export const list = async () => ({ items: await transit.listFeeds() });
export const remove = ({ params }) => transit.removeFeed(params.name);
export const suspend = ({ params, body }) => transit.setSuspended(params.name, body.line_id, body.suspended);
