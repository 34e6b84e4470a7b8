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
  }
}
