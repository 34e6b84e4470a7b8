import { pick } from 'es-toolkit/object/pick';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountApi, checkIn } from '../../../core/account';
import { showToast } from '../../design';
import { resolverOf, useAppDispatch, useAppNavigation, useProblemText } from '../../runtime';
import { profileFormSchema } from '../fields/profileForm';
import { useOwnProfile } from '../useOwnProfile';

const resolver = resolverOf(profileFormSchema);

export function useProfileEditor() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const problemText = useProblemText();
  const profile = useOwnProfile();
  const [editProfile, { error }] = accountApi.useEditProfileMutation();
  const form = useForm({
    resolver,
    defaultValues: {
      ...pick(profile, ['displayName', 'isBarista', 'methods', 'tasteNotes']),
      home: pick(profile, ['cityId', 'district']),
    },
  });

  const save = form.handleSubmit(async (fields) => {
    if ((await editProfile(fields)).error) return;
    // The member may have just allowed location.
    void dispatch(checkIn({ ask: false }));
    showToast(t('profile.saved'), { tone: 'success' });
    navigation.goBack();
  });

  return { profile, form, save, problem: error && problemText(error) };
}
