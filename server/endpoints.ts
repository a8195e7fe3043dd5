import * as yup from 'yup';

import {
  accountChangeRequest,
  accountLogQuery,
  accountPolicy,
  accountResetRequest,
  newAccountRequest,
} from '@/domain/api/accounts';
import { hashList } from '@/domain/api/attachments';
import { codeRequest, loginRequest, passwordChangeRequest, proofRequest } from '@/domain/api/auth';
import { licenceKeyRequest } from '@/domain/api/licence';
import { moveFinishRequest, movePart } from '@/domain/api/move';
import type { ParamsOf, ReplyOf, Route } from '@/domain/api/routes';
import { historyQuery, protocol, pullQuery, pushLimits, pushRequest } from '@/domain/api/sync';
import { maxFileBytes } from '@/domain/records/files';

import { anyone, member, officer, signedIn, type Visit } from './access';
import { readEvents } from './accounts/events';
import { addColleague, changeColleague, listAccounts, resetColleague, setPolicy } from './accounts/officer';
import { ApiError } from './ApiError';
import { missingAttachments, readAttachment, storeAttachment } from './attachments';
import {
  changePassword,
  confirmSecondFactor,
  offerSecondFactor,
  removeSecondFactor,
} from './auth/credentials';
import { readProfile } from './auth/profile';
import { signIn, signOut, signOutEverywhere } from './auth/signIn';
import { type Endpoint, endpoint, type Serialised } from './endpoint';
import { activateLicence, checkLicence } from './licence';
import { addPart, finishMove, startMove } from './move/move';
import { pull, readHistory } from './sync/pull';
import { push } from './sync/push';

async function health({ store }: Visit) {
  await store.run(({ ping }) => ping()).catch(() => Promise.reject(new ApiError('unavailable')));
  return { product: 'bergfried' as const, protocol };
}

const bytes = yup.mixed((value): value is Buffer<ArrayBuffer> => value instanceof Uint8Array).defined();
const { mostBytes } = pushLimits;

/** Every route: who may call it, what it does, and what it takes. */
export const endpoints: { [R in Route]: Endpoint<ParamsOf<R>, ReplyOf<R> | Serialised<ReplyOf<R>>> } = {
  'GET /health': endpoint(anyone, health),
  'POST /auth/login': endpoint(anyone, signIn, { input: loginRequest }),

  'GET /auth/profile': endpoint(signedIn, readProfile),
  'POST /auth/logout': endpoint(signedIn, signOut),
  'POST /auth/logout-everywhere': endpoint(signedIn, signOutEverywhere),
  'POST /auth/password': endpoint(signedIn, changePassword, { input: passwordChangeRequest }),
  'POST /auth/second-factor': endpoint(signedIn, offerSecondFactor, { input: proofRequest }),
  'POST /auth/second-factor/confirm': endpoint(signedIn, confirmSecondFactor, { input: codeRequest }),
  'POST /auth/second-factor/remove': endpoint(signedIn, removeSecondFactor, { input: proofRequest }),

  'GET /accounts': endpoint(member, listAccounts),
  'POST /accounts': endpoint(officer, addColleague, { input: newAccountRequest }),
  'PATCH /accounts/:userId': endpoint(officer, changeColleague, { input: accountChangeRequest }),
  'POST /accounts/:userId/reset': endpoint(officer, resetColleague, { input: accountResetRequest }),
  'PUT /accounts/policy': endpoint(officer, setPolicy, { input: accountPolicy }),
  'GET /accounts/log': endpoint(officer, readEvents, { input: accountLogQuery }),

  'POST /sync/push': endpoint(member, push, { input: pushRequest, mostBytes }),
  'GET /sync/pull': endpoint(member, pull, { input: pullQuery }),
  'GET /sync/history': endpoint(member, readHistory, { input: historyQuery }),

  'POST /licence/check': endpoint(member, checkLicence),
  'POST /licence/activate': endpoint(officer, activateLicence, { input: licenceKeyRequest }),

  'POST /attachments/missing': endpoint(member, missingAttachments, { input: hashList, mostBytes }),
  'PUT /attachments/:hash': endpoint(member, storeAttachment, { input: bytes, mostBytes: maxFileBytes }),
  'GET /attachments/:hash': endpoint(member, readAttachment),

  'POST /moves': endpoint(officer, startMove),
  'PUT /moves/:moveId/parts/:index': endpoint(officer, addPart, { input: movePart, mostBytes }),
  'POST /moves/:moveId/finish': endpoint(officer, finishMove, { input: moveFinishRequest }),
};
