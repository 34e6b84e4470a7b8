import { chatOperations, type InputOf } from '@bahane/domain';
import { api, running, type UseCase } from '../runtime';
import { sendMessage } from './sending';

const KEPT_SECONDS = 10 * 60;

export const imageUri = (format: 'jpeg' | 'webp', base64: string) =>
  `data:image/${format};base64,${base64}`;

export const chatPhotosApi = api.injectEndpoints({
  endpoints: (build) => ({
    chatPhoto: build.query({
      ...running(async (address: InputOf<typeof chatOperations.getChatPhoto>, { server }) =>
        imageUri('webp', await server.call(chatOperations.getChatPhoto, address)),
      ),
      // Which also keeps them off the disk.
      keepUnusedDataFor: KEPT_SECONDS,
    }),
  }),
});

export const sendPhoto =
  (matchId: string, photo: string): UseCase =>
  (dispatch, _getState, { device }) => {
    const address = { matchId, id: device.newId() };
    dispatch(
      chatPhotosApi.util.upsertQueryEntries([
        { endpointName: 'chatPhoto', arg: address, value: imageUri('jpeg', photo) },
      ]),
    );
    dispatch(sendMessage({ ...address, kind: 'photo', photo }));
  };
