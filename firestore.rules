rules_version = '2';

// The limits and lists mirror the case schemas in packages/domain, and the rules tests compare them.
// Everything without an `allow` is closed to clients. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      // An ID token stays valid for an hour after its user is deleted, so the account must exist too.
      function isActiveOwner() {
        return request.auth != null
          && request.auth.uid == userId
          && get(/databases/$(database)/documents/users/$(userId)).data.status == 'active';
      }

      allow get: if isActiveOwner();

      match /ledger/{rowId} {
        allow read: if isActiveOwner();
      }

      match /insights/{insightId} {
        allow read: if isActiveOwner();
      }

      // A deletion is an update to a tombstone, so that it reaches the other devices.
      match /cases/{caseId} {
        allow read: if isActiveOwner();
        allow create: if isActiveOwner()
          && request.resource.data.revision == 1
          && isCaseDocument(request.resource.data, caseId);
        allow update: if isActiveOwner()
          && request.resource.data.revision == resource.data.revision + 1
          && request.resource.data.createdAt == resource.data.createdAt
          && isCaseDocument(request.resource.data, caseId);
      }
    }

    function isCaseDocument(data, caseId) {
      return data.id == caseId
        && isText(caseId, 100)
        && data.revision is int
        && data.syncedAt == request.time
        && isEditIdList(data.editIds)
        && isEpochTime(data.createdAt)
        && isEpochTime(data.updatedAt)
        && (data.deleted == true ? isTombstone(data) : isSavedCase(data));
    }

    // Reading a missing field denies the write, so `hasOnly` makes each field list exact.
    function isTombstone(data) {
      return data.keys().hasOnly([
        'id', 'deleted', 'createdAt', 'updatedAt', 'revision', 'editIds', 'syncedAt'
      ]);
    }

    function isSavedCase(data) {
      return data.keys().hasOnly([
          'id', 'deleted', 'createdAt', 'updatedAt', 'revision', 'editIds', 'syncedAt',
          'status', 'mode', 'panel', 'target', 'identifier', 'specimenSource', 'notes', 'autoLabel',
          'eventLog', 'counts', 'wbc', 'completedAt', 'amendedAt', 'conflictOf'
        ])
        && data.deleted == false
        && data.status == 'completed'
        && data.panel in ['std6', 'ext12', 'marrow']
        && data.mode == (data.panel == 'marrow' ? 'marrow' : 'blood')
        && (data.target == null || isIntegerBetween(data.target, 1, 20100))
        && isText(data.identifier, 40)
        && isText(data.specimenSource, 60)
        && isText(data.notes, 4000)
        && isText(data.autoLabel, 40)
        && isText(data.eventLog, 260000)
        && isCellCounts(data.counts)
        && (data.wbc == null || isWbc(data.wbc))
        && isEpochTime(data.completedAt)
        && (data.amendedAt == null || isEpochTime(data.amendedAt))
        && (data.conflictOf == null || isText(data.conflictOf, 100));
    }

    // Rules have no loops, so each catalog code is checked by name.
    function isCellCounts(counts) {
      return counts.keys().hasOnly([
          'blast', 'promyelocyte', 'myelocyte', 'metamyelocyte', 'band', 'segmented_neutrophil',
          'lymphocyte', 'reactive_lymphocyte', 'plasma_cell', 'monocyte', 'eosinophil', 'basophil',
          'nrbc', 'proerythroblast', 'basophilic_normoblast', 'polychromatic_normoblast',
          'orthochromatic_normoblast', 'megakaryocyte'
        ])
        && isCellCount(counts.get('blast', 0))
        && isCellCount(counts.get('promyelocyte', 0))
        && isCellCount(counts.get('myelocyte', 0))
        && isCellCount(counts.get('metamyelocyte', 0))
        && isCellCount(counts.get('band', 0))
        && isCellCount(counts.get('segmented_neutrophil', 0))
        && isCellCount(counts.get('lymphocyte', 0))
        && isCellCount(counts.get('reactive_lymphocyte', 0))
        && isCellCount(counts.get('plasma_cell', 0))
        && isCellCount(counts.get('monocyte', 0))
        && isCellCount(counts.get('eosinophil', 0))
        && isCellCount(counts.get('basophil', 0))
        && isCellCount(counts.get('nrbc', 0))
        && isCellCount(counts.get('proerythroblast', 0))
        && isCellCount(counts.get('basophilic_normoblast', 0))
        && isCellCount(counts.get('polychromatic_normoblast', 0))
        && isCellCount(counts.get('orthochromatic_normoblast', 0))
        && isCellCount(counts.get('megakaryocyte', 0));
    }

    function isCellCount(count) {
      return count is int && count >= 0 && count <= 20000;
    }

    function isWbc(wbc) {
      return wbc.keys().hasOnly(['perMicroliter', 'excludesNrbc'])
        && isIntegerBetween(wbc.perMicroliter, 1, 2000000)
        && wbc.excludesNrbc in [true, false, null];
    }

    function isEditIdList(editIds) {
      return editIds is list
        && isIntegerBetween(editIds.size(), 1, 50)
        && isText(editIds.join(''), 5000);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    // Milliseconds since the Unix epoch, up to the largest JavaScript date.
    function isEpochTime(value) {
      return isIntegerBetween(value, 0, 8640000000000000);
    }

    function isIntegerBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }
  }
}
