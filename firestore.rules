rules_version = '2';

// Whatever is not allowed here is denied: those collections belong to the server alone.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(memberId) {
      return request.auth != null && request.auth.uid == memberId;
    }

    // A token lives an hour, so the Profile is what makes a suspension or a deletion immediate.
    // The look-up bills one read per request.
    function isActiveMember() {
      return request.auth != null
        && get(/databases/$(database)/documents/profiles/$(request.auth.uid)).data.status == 'active';
    }

    match /profiles/{memberId} {
      allow get: if isOwner(memberId);
    }

    match /entitlements/{memberId} {
      allow get: if isOwner(memberId);
    }

    match /blockLists/{memberId} {
      allow get: if isOwner(memberId);
    }

    match /noticeChoices/{memberId} {
      allow get: if isOwner(memberId);
    }

    match /invites/{inviteId} {
      allow read: if isOwner(resource.data.fromId) || isOwner(resource.data.toId);
    }

    match /matches/{matchId} {
      allow get: if request.auth != null && request.auth.uid in resource.data.memberIds;
      allow list: if request.auth != null && request.auth.uid in resource.data.listedFor;
    }

    match /usage/{memberId} {
      allow get: if isOwner(memberId);
    }

    match /newcomerWatches/{memberId} {
      allow get: if isOwner(memberId);
    }

    // The catalogue holds nothing personal, so reading it needs no look-up of the Profile.
    match /coffees/{coffeeId} {
      allow read: if request.auth != null && resource.data.status == 'approved';
    }

    match /brands/{brandId} {
      allow read: if request.auth != null && resource.data.status == 'approved';
    }

    match /origins/{originId} {
      allow get: if request.auth != null;
    }

    match /originIndex/{indexId} {
      allow get: if request.auth != null;
    }

    match /shelfItems/{itemId} {
      allow read: if isOwner(resource.data.memberId);
    }

    match /suggestions/{suggestionId} {
      allow read: if isOwner(resource.data.authorId);
    }

    match /venues/{venueId} {
      allow get: if request.auth != null && resource.data.status == 'approved';
    }

    match /venueSubmissions/{venueId} {
      allow read: if isOwner(resource.data.authorId);
    }

    // Judged by id, so that a member can also watch a recommendation that they have not made yet.
    match /recommendations/{venueAndMember} {
      allow get: if isOwner(venueAndMember.split('_')[1]);
    }

    // A channel has its Match's id.
    function matchOfChannel(channelId) {
      return get(/databases/$(database)/documents/matches/$(channelId)).data;
    }

    function hasChat(channelId) {
      return request.auth != null && request.auth.uid in matchOfChannel(channelId).listedFor;
    }

    match /channels/{channelId}/messages/{clientId} {
      function isOwnText(message) {
        return message.keys().hasOnly(['kind', 'text', 'senderId', 'channelId', 'clientId', 'sentAt'])
          && isOwner(message.senderId)
          && message.kind == 'text'
          && message.text is string && message.text.trim() != '' && message.text.size() <= 1000
          && message.channelId == channelId
          && message.clientId == clientId && clientId.matches('[A-Za-z0-9-]{1,128}')
          && message.sentAt == request.time;
      }

      // The throttle names one message, so a commit cannot carry more than it counts.
      function isCounted() {
        let throttle = getAfter(/databases/$(database)/documents/messageThrottles/$(request.auth.uid)).data;
        return throttle.channelId == channelId && throttle.clientId == clientId;
      }

      allow read: if hasChat(channelId);
      allow create: if isOwnText(request.resource.data)
        && hasChat(channelId) && matchOfChannel(channelId).status == 'active'
        && isActiveMember()
        && isCounted();
    }

    match /messageThrottles/{memberId} {
      function namesNewMessage(throttle) {
        let message = getAfter(/databases/$(database)/documents/channels/$(throttle.channelId)/messages/$(throttle.clientId)).data;
        return throttle.keys().hasOnly(['count', 'since', 'channelId', 'clientId'])
          && message.senderId == memberId && message.sentAt == request.time;
      }

      function startsWindow(throttle) {
        return throttle.count == 1 && throttle.since == request.time
          && (resource == null || request.time >= resource.data.since + duration.value(1, 'm'));
      }

      function countsOn(throttle) {
        return resource != null && throttle.since == resource.data.since
          && throttle.count == resource.data.count + 1 && throttle.count <= 60;
      }

      allow get: if isOwner(memberId);
      allow create, update: if isOwner(memberId)
        && (countsOn(request.resource.data) || startsWindow(request.resource.data))
        && namesNewMessage(request.resource.data);
    }

    match /inboxes/{memberId}/chats/{channelId} {
      // A mark that crosses a new message must not clear the flag that the message has set.
      function isAllRead(digest) {
        let arrivals = digest.get('arrivals', []);
        return arrivals.size() == 0 || arrivals[arrivals.size() - 1].sentAt <= digest.readUpTo;
      }

      allow read: if isOwner(memberId);
      // The other member of the chat reads the mark, to show "Seen", unless it was made in private.
      allow get: if hasChat(channelId) && (resource == null || !resource.data.get('isPrivate', false));
      allow create, update: if isOwner(memberId)
        && request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys().hasOnly(['readUpTo', 'hasUnread', 'isPrivate'])
        && request.resource.data.get('isPrivate', false) is bool
        && request.resource.data.readUpTo is number
        && request.resource.data.get('hasUnread', true) in [true, !isAllRead(request.resource.data)]
        && hasChat(channelId);
    }

    // The id is a secret that comes only with an event that the member may see, so nobody lists these.
    match /eventSeats/{seatsKey} {
      allow get: if isActiveMember();
    }

    match /claims/{claimId} {
      allow read: if isOwner(resource.data.claimantId);
    }

    match /venues/{venueId} {
      allow list: if isOwner(resource.data.ownerId) && resource.data.status == 'approved';
    }

    match /conductRecords/{memberId} {
      allow get: if isOwner(memberId);
    }
  }
}
