export { AddSeveralScreen as default } from '../features/several/AddSeveralScreen';
