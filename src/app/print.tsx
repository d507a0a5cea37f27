export { PrintScreen as default } from '../features/print/PrintScreen';
