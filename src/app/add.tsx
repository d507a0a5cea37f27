export { AddScreen as default } from '../features/form/AddScreen';
