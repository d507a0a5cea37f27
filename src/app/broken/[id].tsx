export { BrokenScreen as default } from '../../features/broken/BrokenScreen';
