import {
  ErrorView,
  HeaderBar,
  HeaderTitle,
  Screen,
  Skeleton,
} from '../../components';
import {api} from '../../services/api';

/** Shown when a token exists but the account is not cached. */
export const LoadingContainer = () => {
  const {error, refetch} = api.useGetMeQuery();
  return (
    <Screen
      header={
        <HeaderBar>
          <HeaderTitle>Sweatproof</HeaderTitle>
        </HeaderBar>
      }>
      {error ? (
        <ErrorView error={error} onRetry={refetch} />
      ) : (
        <Skeleton shapes={[140, 92, 92]} />
      )}
    </Screen>
  );
};
