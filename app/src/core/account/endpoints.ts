import { accountOperations as operations, type InputOf, type SignInProvider } from '@bahane/domain';
import { api, calling, running } from '../runtime';
import { ownProfile } from './ownProfile';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation(calling(operations.requestCode)),
    signInWithCode: build.mutation(
      running(async (input: InputOf<typeof operations.verifyCode>, { server, identity }) => {
        const { token } = await server.call(operations.verifyCode, input);
        await identity.signIn(token);
      }),
    ),
    signInWithProvider: build.mutation(
      running(async (provider: SignInProvider, { authoriser, server, identity }) => {
        const consent = await authoriser.authorise(provider);
        if (!consent) return;
        const { rawNonce, ...proof } = consent;
        const { idToken } = await server.call(operations.redeemGrant, proof);
        await identity.signInWith(provider, { idToken, rawNonce });
      }),
    ),
    createProfile: build.mutation(
      running(async (input: InputOf<typeof operations.createProfile>, { server }, { dispatch }) => {
        dispatch(ownProfile.put(await server.call(operations.createProfile, input)));
      }),
    ),
    editProfile: build.mutation(calling(operations.editProfile)),
    setMood: build.mutation(calling(operations.setMood)),
    checkIn: build.mutation(
      running(async (input: InputOf<typeof operations.checkIn>, { server, clock }) => {
        clock.setTo((await server.call(operations.checkIn, input)).serverTime);
      }),
    ),
    setClock: build.query({
      ...running(async (_: void, { server, clock }) => {
        clock.setTo(await server.call(operations.tellTime, {}));
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
