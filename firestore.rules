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

    // The id is a secret that comes only with an event that the member may see, so nobody lists these.
    match /eventSeats/{seatsKey} {
      allow get: if isActiveMember();
    }

    match /conductRecords/{memberId} {
      allow get: if isOwner(memberId);
    }
  }
}
