import type { LegalPageName } from '@bahane/domain';
import type { ContextRoutes } from '../runtime';
import { CreditsScreen } from './CreditsScreen';
import { LegalScreen } from './LegalScreen';
import { OnboardingScreen } from './onboarding/OnboardingScreen';
import { EditProfileScreen } from './profile/EditProfileScreen';
import { ProfileScreen } from './profile/ProfileScreen';
import { SettingsScreen } from './profile/SettingsScreen';
import { CodeScreen } from './signIn/CodeScreen';
import { SignInScreen } from './signIn/SignInScreen';
import { WelcomeScreen } from './signIn/WelcomeScreen';

declare module '../runtime/routes' {
  interface Routes {
    Welcome: undefined;
    SignIn: undefined;
    Code: { email: string; resendAt: number };
    Onboarding: undefined;
    EditProfile: undefined;
    Settings: undefined;
    Credits: undefined;
    Legal: { page: LegalPageName };
  }
}

export const accountRoutes: ContextRoutes = {
  tabs: { Profile: { component: ProfileScreen } },
  screens: {
    Welcome: { component: WelcomeScreen, for: ['guest'] },
    SignIn: { component: SignInScreen, for: ['guest'] },
    Code: { component: CodeScreen, for: ['guest'] },
    Onboarding: { component: OnboardingScreen, for: ['newcomer'] },
    EditProfile: { component: EditProfileScreen, path: 'profile/edit' },
    Settings: { component: SettingsScreen, path: 'settings' },
    Credits: { component: CreditsScreen, path: 'credits' },
    Legal: { component: LegalScreen, for: ['guest', 'newcomer', 'member', 'suspended'] },
  },
};
