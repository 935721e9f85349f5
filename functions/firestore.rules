rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // There are no accounts, so no client owns a document. The function uses the Admin SDK.
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
