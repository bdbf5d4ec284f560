import type { CallableName } from '@tallybay/domain';

import { assignBarcode, saveProduct } from './catalogue/products';
import { saveSupplier } from './catalogue/suppliers';
import type { Handler } from './core/context';
import { discardDraft, saveDraft } from './notes/drafts';
import { cancelNote, postNote } from './notes/posting';
import { saveOrder, setOrderClosedShort } from './orders/orders';
import { deleteTeam } from './people/delete-team';
import { deleteAccount, leaveTeam, removeMember } from './people/departures';
import { createInvite, joinWithCode, revokeInvite } from './people/invites';
import { transferOwnership, updateMember } from './people/members';
import { createTeam, updateTeam } from './people/teams';
import { deleteDayOff, saveDayOff } from './shifts/days-off';
import { correctShift, syncShiftTap, voidShift } from './shifts/shifts';
import { requestSignInCode, verifySignInCode } from './sign-in/sign-in-codes';

export const handlers: { [Name in CallableName]: Handler<Name> } = {
  requestSignInCode,
  verifySignInCode,
  createTeam,
  updateTeam,
  deleteTeam,
  createInvite,
  revokeInvite,
  joinWithCode,
  updateMember,
  transferOwnership,
  removeMember,
  leaveTeam,
  deleteAccount,
  syncShiftTap,
  correctShift,
  voidShift,
  saveDayOff,
  deleteDayOff,
  saveProduct,
  assignBarcode,
  saveSupplier,
  saveOrder,
  setOrderClosedShort,
  saveDraft,
  discardDraft,
  postNote,
  cancelNote,
};
