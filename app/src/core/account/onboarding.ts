import type { Home, Taste } from '@bahane/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountApi } from './endpoints';

/** The answers as they are typed, valid or not. */
export interface OnboardingAnswers extends Taste {
  displayName: string;
  photo?: string | null;
  isBarista: boolean;
  birth: { year: string; hadBirthday: boolean | null };
  home: Home | null;
  acceptsTerms: boolean;
  hasReadPrivacyNotice: boolean;
}

interface OnboardingState {
  step: number;
  answers: OnboardingAnswers;
}

declare module '../runtime/context' {
  interface State {
    onboarding: OnboardingState;
  }
}

const initialState: OnboardingState = {
  step: 0,
  answers: {
    displayName: '',
    isBarista: false,
    birth: { year: '', hadBirthday: null },
    methods: [],
    tasteNotes: [],
    home: null,
    acceptsTerms: false,
    hasReadPrivacyNotice: false,
  },
};

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    stepChanged: (state, { payload: step }: PayloadAction<number>) => ({ ...state, step }),
    answersChanged: (state, { payload: answers }: PayloadAction<OnboardingAnswers>) => ({
      ...state,
      answers,
    }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(accountApi.endpoints.createProfile.matchFulfilled, () => initialState),
});

export const { stepChanged, answersChanged } = onboardingSlice.actions;
export const selectOnboarding = (state: { onboarding: OnboardingState }) => state.onboarding;
