export { ContentForm } from './ContentForm';
export { ContentList } from './ContentList';
