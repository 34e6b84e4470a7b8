import { losingCalls, pickingPhoto, seeing, thenRestart, typing } from '../steps';
import { NO_FORM, NO_LIST, withoutOutages, type Plan } from '../stops';

export const chat: Plan = ({ chat: words }, world) => {
  const longChat = ['@long', `/chats/${world.longChat}`];
  const photo = [...longChat, pickingPhoto, words.photo.add, seeing(words.photo.confirm)];
  const opened = [`/chats/${world.chatWithNote}`];
  return {
    Chats: { way: ['/chats'], long: ['@long'], empty: ['@kars'], ...NO_FORM },
    Chat: {
      way: ['/chats', 'Cumartesi Moda'],
      long: longChat,
      'with a photo': [`/chats/${world.photoChat}`],
      menu: [words.menu],
      unmatch: [...longChat, words.menu, words.unmatch.action],
      'message menu': [...longChat, 'Çarşının'],
      'photo to send': photo,
      empty: opened,
      loading: opened,
      failed: opened,
      unreachable: opened,
      invalid: [typing(words.composer.label, 'Kahve? '.repeat(150)), thenRestart],
      unsaved: [...photo, losingCalls, words.photo.send, thenRestart],
    },
    ChatPhoto: {
      way: ['@premium', `/chats/${world.photoChat}`, `${words.you}: ${words.preview.photo}`],
      menu: [
        '@free',
        `/chats/${world.photoChat}`,
        words.photo.reveal,
        (page) => page.getByLabel(`Kerem: ${words.preview.photo}`, { exact: true }).click(),
        words.photo.menu,
      ],
      ...NO_LIST,
      ...NO_FORM,
      ...withoutOutages('It opens only from a photo that has loaded.'),
    },
  };
};
