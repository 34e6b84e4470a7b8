import { snapToGrid } from '@bahane/domain';
import { useFocusEffect } from '@react-navigation/native';
import { cloneDeep } from 'es-toolkit/object/cloneDeep';
import { useCallback, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { accountApi, answersChanged, selectOnboarding, stepChanged } from '../../../core/account';
import { selectDevicePosition } from '../../../core/places';
import { useHaptics } from '../../design';
import {
  resolverOf,
  useAppDispatch,
  useAppSelector,
  useLanguage,
  useNow,
  useProblemText,
} from '../../runtime';
import { onboardingSchema } from './onboardingSchema';

export const STEPS = [
  { name: 'about', answers: ['displayName', 'birth', 'photo'] },
  { name: 'taste', answers: ['methods', 'tasteNotes'] },
  { name: 'home', answers: ['home', 'acceptsTerms', 'hasReadPrivacyNotice'] },
] as const;

export function useOnboarding() {
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const language = useLanguage();
  const problemText = useProblemText();
  const position = useAppSelector(selectDevicePosition);
  const { step: index, answers } = useAppSelector(selectOnboarding);
  const [createProfile, { isLoading, error }] = accountApi.useCreateProfileMutation();
  const form = useForm({
    resolver: resolverOf(onboardingSchema(useNow())),
    defaultValues: answers,
  });
  const step = STEPS[index] ?? STEPS[0];
  const isLast = index === STEPS.length - 1;

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          // The store freezes what it is given, and the form goes on changing its own copy.
          dispatch(answersChanged(cloneDeep(values)));
          const faulty = step.answers.filter((name) => form.getFieldState(name).invalid);
          if (faulty.length > 0) void form.trigger(faulty);
        },
      }),
    [dispatch, form, step],
  );

  const back = useCallback(
    () => index > 0 && Boolean(dispatch(stepChanged(index - 1))),
    [dispatch, index],
  );
  useHardwareBack(back);

  const finish = form.handleSubmit(({ birth, ...fields }) =>
    createProfile({ ...fields, ...birth, language, position: position && snapToGrid(position) }),
  );
  const advance = async () => {
    if (await form.trigger(step.answers, { shouldFocus: true })) dispatch(stepChanged(index + 1));
    else haptics.play('warning');
  };

  return {
    form,
    index,
    name: step.name,
    isLast,
    isSaving: isLoading,
    problem: error && problemText(error),
    back,
    next: isLast ? finish : advance,
  };
}

/** Android's Back button. `handle` returns whether it dealt with the press. */
function useHardwareBack(handle: () => boolean) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', handle);
      return () => subscription.remove();
    }, [handle]),
  );
}
