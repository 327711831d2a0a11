import type {Category} from '@potli/common';
import type {ColorRole, IconName} from '../theme/theme';

export const CATEGORY_STYLES: Record<
  Category,
  {icon: IconName; color: ColorRole}
> = {
  food: {icon: 'food', color: 'series-1'},
  shopping: {icon: 'shopping', color: 'series-2'},
  entertainment: {icon: 'movie-open', color: 'series-3'},
  travel: {icon: 'bus', color: 'series-4'},
  education: {icon: 'school', color: 'series-5'},
  other: {icon: 'shape', color: 'series-6'},
};
