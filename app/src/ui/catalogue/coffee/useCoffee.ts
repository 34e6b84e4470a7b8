import { isShownToStrangers } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { catalogueApi, selectSeenCoffee, shelfApi } from '../../../core/catalogue';
import { useOwnProfile } from '../../account';
import { showToast, useHaptics } from '../../design';
import { useAppSelector, useAttempt } from '../../runtime';

export function useCoffee(coffeeId: string) {
  const { t } = useTranslation('catalogue');
  const profile = useOwnProfile();
  const attempt = useAttempt();
  const haptics = useHaptics();
  const coffee = useAppSelector((state) => selectSeenCoffee(state, coffeeId));
  const query = catalogueApi.useCoffeeQuery(coffeeId);
  const people = catalogueApi.useCoffeePeopleQuery({ coffeeId });
  const isLiked = shelfApi.useLikesCoffeeQuery(coffeeId).data ?? false;
  const [likeCoffee, liking] = shelfApi.useLikeCoffeeMutation();

  async function toggleLike() {
    // Two calls under way could land in either order.
    if (liking.isLoading) return;
    haptics.play(isLiked ? 'select' : 'success');
    const isSaved = await attempt(likeCoffee({ coffeeId, liked: !isLiked }));
    if (isSaved && !isLiked)
      showToast(t(isShownToStrangers(profile) ? 'coffee.likeSeen' : 'coffee.likeUnseen'), {
        tone: 'success',
      });
  }

  const refresh = () => Promise.all([query.refetch(), people.refetch()]);
  return { coffee, query, people, isLiked, toggleLike, refresh };
}
