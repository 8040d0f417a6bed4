rules_version = '2';

// A path with no match below is denied: synced game data, push tokens, receipts, market and
// community data are reachable only through the functions.
// Lengths and value lists repeat functions/domain/; test/backend/rules*.test.js checks that they agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasExactKeys(value, keys) {
      return value is map && value.keys().hasAll(keys) && value.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isNaturalNumber(value) {
      return value is int && value >= 0;
    }

    function isOptionalNaturalNumber(value) {
      return value == null || isNaturalNumber(value);
    }

    function isLevel(value) {
      return isNaturalNumber(value) && value <= 18;
    }

    function isPosition(value) {
      return value in ['GK', 'DEF', 'MID', 'ATT'];
    }

    function getSkills() {
      return ['stamina', 'keeper', 'pace', 'defending', 'technique', 'playmaking', 'passing', 'striker'];
    }

    function isSkillLevelMap(levels) {
      return levels is map
        && levels.keys().hasOnly(getSkills())
        && levels.values().hasOnly([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18]);
    }

    match /users/{uid} {
      function getUserPath() {
        return /databases/$(database)/documents/users/$(uid);
      }

      // An ID token outlives its account by up to an hour, so the user document must still exist.
      function isOwner() {
        return request.auth != null && request.auth.uid == uid && exists(getUserPath());
      }

      // The same condition as isPremiumActive in functions/domain/premium.js.
      function isPremiumActive() {
        let user = get(getUserPath()).data;
        return user.isPremium == true && user.premiumExpiresAt > request.time.toMillis();
      }

      function hasValidSettings(user) {
        return user.language in [null, 'en', 'pl', 'es', 'it', 'ro', 'pt', 'tr', 'de', 'fr']
          && user.shareCommunity is bool
          && hasExactKeys(user.notifications, ['training', 'alerts', 'matches', 'deadlines'])
          && user.notifications.values().hasOnly([true, false]);
      }

      allow get: if isOwner();
      allow update: if isOwner()
        && changesOnly(['language', 'shareCommunity', 'notifications'])
        && hasValidSettings(request.resource.data);

      match /tasks/{taskId} {
        function isValidTask(task) {
          return hasExactKeys(task, ['title', 'urgent', 'dueAt', 'done', 'source', 'createdAt'])
            && isText(task.title, 1, 80)
            && task.urgent is bool
            && isOptionalNaturalNumber(task.dueAt)
            && task.done is bool
            && task.source in ['manual', 'audit', 'match']
            && isNaturalNumber(task.createdAt);
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isValidTask(request.resource.data);
      }

      match /formations/{formationId} {
        function isValidSlot(slot) {
          return slot.size() == 2 && isPosition(slot.position) && isOptionalNaturalNumber(slot.playerId);
        }

        // The rules language has no loop.
        function areValidSlots(slots) {
          return slots is list && slots.size() == 11
            && isValidSlot(slots[0]) && isValidSlot(slots[1]) && isValidSlot(slots[2])
            && isValidSlot(slots[3]) && isValidSlot(slots[4]) && isValidSlot(slots[5])
            && isValidSlot(slots[6]) && isValidSlot(slots[7]) && isValidSlot(slots[8])
            && isValidSlot(slots[9]) && isValidSlot(slots[10]);
        }

        function isValidFormation(formation) {
          return hasExactKeys(formation, ['name', 'shape', 'slots', 'updatedAt'])
            && isText(formation.name, 1, 40)
            && formation.shape.matches('[1-9](-[1-9]){2,3}')
            && areValidSlots(formation.slots)
            && isNaturalNumber(formation.updatedAt);
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isValidFormation(request.resource.data);
      }

      match /savedFilters/{filterId} {
        function isValidProjection(projection) {
          return hasExactKeys(projection, ['skill', 'level', 'age'])
            && projection.skill in getSkills()
            && isLevel(projection.level)
            && isNaturalNumber(projection.age);
        }

        // Every criterion is optional. The search checks ranges and premium when it applies them.
        function areValidCriteria(criteria) {
          return criteria is map
            && criteria.keys().hasOnly(['minAge', 'maxAge', 'minPrice', 'maxPrice', 'deadlineHours', 'position', 'minSkills', 'maxTalent', 'projection'])
            && isNaturalNumber(criteria.get('minAge', 0))
            && isNaturalNumber(criteria.get('maxAge', 0))
            && isNaturalNumber(criteria.get('deadlineHours', 0))
            && criteria.get('minPrice', 0) is number
            && criteria.get('maxPrice', 0) is number
            && criteria.get('maxTalent', 0) is number
            && isSkillLevelMap(criteria.get('minSkills', {}))
            && (!('position' in criteria) || isPosition(criteria.position))
            && (!('projection' in criteria) || isValidProjection(criteria.projection));
        }

        function isValidFilter(filter) {
          return hasExactKeys(filter, ['name', 'kind', 'criteria', 'usesPremium', 'createdAt'])
            && isText(filter.name, 1, 40)
            && filter.kind in ['players', 'trainers']
            && areValidCriteria(filter.criteria)
            && filter.usesPremium is bool
            && isNaturalNumber(filter.createdAt);
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isValidFilter(request.resource.data);
      }

      match /playerSettings/{playerId} {
        function isValidBlock(block) {
          return block.size() == 3
            && block.skill in getSkills()
            && block.trainingKind in ['advanced', 'formation']
            && (block.untilLevel == null || isLevel(block.untilLevel));
        }

        function areValidBlocks(blocks) {
          return blocks is list && blocks.size() <= 6
            && (blocks.size() < 1 || isValidBlock(blocks[0]))
            && (blocks.size() < 2 || isValidBlock(blocks[1]))
            && (blocks.size() < 3 || isValidBlock(blocks[2]))
            && (blocks.size() < 4 || isValidBlock(blocks[3]))
            && (blocks.size() < 5 || isValidBlock(blocks[4]))
            && (blocks.size() < 6 || isValidBlock(blocks[5]));
        }

        function areValidSettings(settings) {
          return playerId.matches('[0-9]{1,15}')
            && hasExactKeys(settings, ['note', 'position', 'plannerBlocks', 'targetLevels'])
            && isText(settings.note, 0, 500)
            && (settings.position == null || isPosition(settings.position))
            && areValidBlocks(settings.plannerBlocks)
            && isSkillLevelMap(settings.targetLevels);
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && areValidSettings(request.resource.data);
      }

      match /follows/{playerId} {
        function isValidFollow(follow) {
          return hasExactKeys(follow, ['playerId', 'playerName', 'alertPriceUnder', 'alertDeadline', 'alertSold', 'createdAt'])
            && isNaturalNumber(follow.playerId)
            && string(follow.playerId) == playerId
            && isText(follow.playerName, 1, 200)
            && isOptionalNaturalNumber(follow.alertPriceUnder)
            && follow.alertDeadline is bool
            && follow.alertSold is bool
            && isNaturalNumber(follow.createdAt);
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isPremiumActive() && isValidFollow(request.resource.data);
      }

      match /alerts/{alertId} {
        allow read: if isOwner();
        allow update: if isOwner() && changesOnly(['read']) && request.resource.data.read is bool;
      }
    }
  }
}
