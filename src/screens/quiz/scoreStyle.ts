import type {ColorRole, IconName} from '../../theme/theme';

const MIN_TROPHY_SCORE = 4;

export function getScoreStyle({score}: {score: number}): {
  icon: IconName;
  color: ColorRole;
} {
  return score >= MIN_TROPHY_SCORE
    ? {icon: 'trophy', color: 'warning'}
    : {icon: 'school', color: 'link'};
}
