rules_version = '2';

// Whatever no rule allows is denied. File records, usage and purchases have no rule: only the
// functions reach them, through the Admin SDK. Premium is a custom claim, not a document.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId}/favouriteStations/{stationId} {
      allow read, delete: if isOwner(userId);
      allow create: if isOwner(userId) && isFavouriteStation(request.resource.data);
      // The newest change wins. An equal time is allowed, so that a write can be repeated.
      allow update: if isOwner(userId)
        && isFavouriteStation(request.resource.data)
        && request.resource.data.updatedAt >= resource.data.updatedAt;
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isFavouriteStation(data) {
      return data.keys().hasOnly([
          'name', 'streamUrl', 'tags', 'countryCode', 'codec', 'bitrate', 'favicon', 'favourite',
          'updatedAt'
        ])
        && isText(data.name, 500) && data.name.size() > 0
        && isText(data.streamUrl, 4096) && data.streamUrl.matches('(?i)https?://.+')
        && isText(data.tags, 4096)
        && isText(data.countryCode, 2)
        && isText(data.codec, 32)
        && isText(data.favicon, 4096)
        && data.bitrate is int && data.bitrate >= 0
        && data.favourite is bool
        && data.updatedAt is int && data.updatedAt >= 0
        // A time far ahead would block every later change.
        && data.updatedAt <= (request.time + duration.value(1, 'h')).toMillis();
    }
  }
}
