rules_version = '2';

// Whatever is not allowed here is denied: those collections belong to the server alone.
service cloud.firestore {
  match /databases/{database}/documents {

  }
}
