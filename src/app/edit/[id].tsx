export { EditScreen as default } from '../../features/form/EditScreen';
