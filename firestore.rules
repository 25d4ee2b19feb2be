rules_version = '2';

// A path with no rule is closed to clients: inviteCodes, emailCodes, rateLimits, outbox, reports,
// series/{id}/bans and users/{id}/joinedSeries.
// Roles, counters and progress have no write rule: only Cloud Functions write them.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives its account by up to an hour, so the profile decides.
    function hasActiveProfile() {
      return request.auth != null
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.isDeleting == false;
    }

    function isOwner(userId) {
      return isUser(userId) && hasActiveProfile();
    }

    function isMember(groupId) {
      return hasActiveProfile()
        && exists(/databases/$(database)/documents/groups/$(groupId)/members/$(request.auth.uid));
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isIntegerBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isCalendarDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isValidProfile(data) {
      return isText(data.displayName, 40)
        && data.displayName.matches('[^\\r\\n]*')
        && data.language in ['en', 'tr', 'ar', 'de', 'es', 'ja']
        && data.theme in ['system', 'light', 'dark']
        && (data.pushToken == null || isText(data.pushToken, 512));
    }

    function isValidPosition(data) {
      return hasExactly(data, ['mode', 'surah', 'verse', 'page', 'updatedAt'])
        && data.mode in ['text', 'mushaf']
        && isIntegerBetween(data.surah, 1, 114)
        && isIntegerBetween(data.verse, 1, 286)
        && isIntegerBetween(data.page, 1, 604);
    }

    function isValidBookmarks(data) {
      return hasExactly(data, ['entries', 'updatedAt'])
        && data.entries is map
        && data.entries.size() <= 6236;
    }

    // nextPage is 605 once the plan is finished. A stopped plan has only updatedAt.
    function isValidPlan(data) {
      return hasExactly(data, ['startDate', 'endDate', 'startPage', 'nextPage', 'updatedAt'])
        && isCalendarDate(data.startDate)
        && isCalendarDate(data.endDate)
        && isIntegerBetween(data.startPage, 1, 604)
        && isIntegerBetween(data.nextPage, 1, 605);
    }

    // Section 101 is the closing prayer.
    function isValidJawshan(data) {
      return hasExactly(data, ['entries', 'lastSection', 'updatedAt'])
        && data.entries is map
        && data.entries.size() <= 101
        && (data.lastSection == null || isIntegerBetween(data.lastSection, 1, 101));
    }

    function isValidBlockedUsers(data) {
      return hasExactly(data, ['entries', 'userIds', 'displayNames', 'updatedAt'])
        && data.entries is map
        && data.entries.size() <= 5000
        && data.userIds is list
        && data.userIds.size() <= 500
        && data.displayNames is map
        && data.displayNames.keys().hasOnly(data.userIds);
    }

    function isValidPreference(name, data) {
      return data.updatedAt is int && (
        (name == 'position' && isValidPosition(data))
        || (name == 'bookmarks' && isValidBookmarks(data))
        || (name == 'plan' && (isValidPlan(data) || hasExactly(data, ['updatedAt'])))
        || (name == 'jawshan' && isValidJawshan(data))
        || (name == 'blockedUsers' && isValidBlockedUsers(data))
      );
    }

    match /users/{userId} {
      // The app must see a missing or marked profile to resume sign-up or deletion.
      allow get: if isUser(userId);
      allow update: if isOwner(userId)
        && changesOnly(['displayName', 'language', 'theme', 'pushToken'])
        && isValidProfile(request.resource.data);

      match /preferences/{name} {
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId) && isValidPreference(name, request.resource.data);
      }

      match /habits/{name} {
        allow read: if isOwner(userId);
      }

      match /notifications/{notificationId} {
        allow read: if isOwner(userId);
        allow update: if isOwner(userId)
          && changesOnly(['readAt'])
          && request.resource.data.readAt == request.time;
      }
    }

    match /groups/{groupId} {
      allow get: if isMember(groupId);
      allow read: if hasActiveProfile() && resource.data.visibility == 'public';

      match /members/{userId} {
        allow read: if isMember(groupId);
      }

      match /units/{unitId} {
        allow read: if isMember(groupId);
      }
    }

    // The collection-group queries for "my groups" and "my open parts".
    match /{path=**}/members/{userId} {
      allow list: if isOwner(resource.data.userId);
    }

    match /{path=**}/units/{unitId} {
      allow list: if isOwner(resource.data.holderId) && resource.data.status == 'taken';
    }

    match /series/{seriesId} {
      allow get: if request.auth != null && isMember(get(
        /databases/$(database)/documents/users/$(request.auth.uid)/joinedSeries/$(seriesId)
      ).data.groupId);
    }

    match /readingLogs/{logId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /feedback/{feedbackId} {
      allow create: if isOwner(request.resource.data.userId)
        && hasExactly(request.resource.data, ['userId', 'text', 'createdAt'])
        && isText(request.resource.data.text, 2000)
        && request.resource.data.createdAt == request.time;
      // The same write again, after a lost acknowledgement.
      allow update: if isOwner(resource.data.userId)
        && changesOnly(['createdAt'])
        && request.resource.data.createdAt == request.time;
    }
  }
}
