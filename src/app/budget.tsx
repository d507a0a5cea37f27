export { BudgetItemsScreen as default } from '../features/plan/BudgetItemsScreen';
