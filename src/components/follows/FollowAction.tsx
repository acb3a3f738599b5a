import { useTranslation } from 'react-i18next';

import { useFollow, useFollowActions } from '../../hooks/useFollows';
import { ResultAction } from '../result/ResultAction';

export function FollowAction({ oldParcelId }: { oldParcelId: string }) {
  const { t } = useTranslation();
  const follow = useFollow(oldParcelId);
  const { followParcel, unfollowParcel } = useFollowActions();
  return (
    <ResultAction
      icon={follow ? 'bell-check' : 'bell-outline'}
      label={t(follow ? 'follows.following' : 'follows.follow')}
      onPress={() => (follow ? unfollowParcel(follow) : followParcel(oldParcelId))}
    />
  );
}
