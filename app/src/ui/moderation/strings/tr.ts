import type { en } from './en';

export const tr: typeof en = {
  problems: {},
  refusals: {
    'already-decided': 'Başka bir moderatör bunu çoktan sonuçlandırmış.',
    'own-case': 'Bu şikâyet seninle ilgili; kararı başka bir moderatör vermeli.',
    'no-author': 'Bu içeriğin arkasında artık bir hesap yok. Yine de kaldırabilirsin.',
    'is-moderator': 'Bir moderatör, yetkisi alınmadan askıya alınamaz.',
  },
};
