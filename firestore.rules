rules_version = '2';

// Whatever is not allowed here is denied. Team records change only through callables.
service cloud.firestore {
  match /databases/{database}/documents {
    function getMembership() {
      return get(/databases/$(database)/documents/memberships/$(request.auth.uid)).data;
    }

    function getCaller(teamId) {
      return get(/databases/$(database)/documents/teams/$(teamId)/members/$(getMembership().memberId)).data;
    }

    function isActiveMember(teamId) {
      return request.auth != null
        && exists(/databases/$(database)/documents/memberships/$(request.auth.uid))
        && getMembership().teamId == teamId
        && getCaller(teamId).active == true;
    }

    function canUseTeam(teamId) {
      return isActiveMember(teamId)
        && get(/databases/$(database)/documents/teams/$(teamId)).data.isDeleting == false;
    }

    function isManager(teamId) {
      return canUseTeam(teamId) && getCaller(teamId).role in ['owner', 'manager'];
    }

    function canReceive(teamId) {
      return isManager(teamId) || (canUseTeam(teamId) && getCaller(teamId).canReceive == true);
    }

    function isCaller(teamId, memberId) {
      return canUseTeam(teamId) && getMembership().memberId == memberId;
    }

    function isValidContactUpdate() {
      let member = request.resource.data;
      return member.diff(resource.data).affectedKeys().hasOnly(['name', 'phone', 'sortName', 'searchKeys'])
        && member.name is string && member.name.trim().size() > 0 && member.name.size() <= 200
        && (member.phone == null || member.phone.matches('[+][0-9]{6,15}'))
        && member.sortName is string && member.sortName.size() <= 800
        && member.searchKeys is list && member.searchKeys.size() <= 1000
        && member.searchKeys.join('').size() <= 12000;
    }

    match /memberships/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
    }

    match /invites/{code} {
      allow read: if isManager(resource.data.teamId);
    }

    match /teams/{teamId} {
      // The team and the caller's own member stay readable during deletion, so the app can say so.
      allow get: if isActiveMember(teamId);

      match /members/{memberId} {
        allow get: if isActiveMember(teamId) && getMembership().memberId == memberId;
        allow read: if isManager(teamId);
        allow update: if isCaller(teamId, memberId) && isValidContactUpdate();
      }

      match /{collection}/{id} {
        allow read: if collection in ['shifts', 'dayOffs']
          && (isManager(teamId) || isCaller(teamId, resource.data.memberId));
        allow read: if collection in ['products', 'barcodes', 'suppliers', 'orders', 'notes']
          && canReceive(teamId);
        allow read: if collection in ['activity', 'figures', 'days', 'supplierMonths']
          && isManager(teamId);
      }
    }
  }
}
