import { cityById, type Invite, type MemberSummary } from '@bahane/domain';
import type { Notice } from '../notifications';

export function inviteNotice({ from, score, message }: Invite): Notice {
  const texts = {
    tr: {
      title: `${from.displayName} seni kahveye davet ediyor`,
      body: message ?? `Uyumunuz %${score}.`,
    },
    en: {
      title: `${from.displayName} invites you for coffee`,
      body: message ?? `You are a ${score}% match.`,
    },
  };
  return {
    kind: 'invite',
    path: '/invites',
    senderId: from.id,
    text: (language) => texts[language],
  };
}

export function matchNotice(matchId: string, { id, displayName }: MemberSummary): Notice {
  const texts = {
    tr: {
      title: `${displayName} davetini kabul etti`,
      body: 'Bir merhaba de, kahve için sözleşin.',
    },
    en: { title: `${displayName} accepted your invite`, body: 'Say hello and plan that coffee.' },
  };
  return {
    kind: 'match',
    path: `/chats/${matchId}`,
    senderId: id,
    text: (language) => texts[language],
  };
}

export function newcomerNotice(cityId: string): Notice {
  const { name } = cityById(cityId);
  const texts = {
    tr: {
      title: 'Şehrinde yeni bir kahvesever var',
      body: 'Bak bakalım, damak tadınız uyuyor mu?',
    },
    en: { title: `A new coffee lover in ${name}`, body: 'See how well your tastes match.' },
  };
  return { kind: 'newcomer', path: '/discover', text: (language) => texts[language] };
}
