export { BringListScreen as default } from '../features/lists/BringListScreen';
