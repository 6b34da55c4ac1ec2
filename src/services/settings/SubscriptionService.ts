import {z} from 'zod';
import {reportError} from '../../utils/reportError';
import type {ServiceContext} from '../ServiceContext';
import {Refusal, write} from '../write';
import {planVerification} from './AccessService';
import type {Subscription} from './BillingService';

const PATIENCE_MS = 15_000;

const UNREACHABLE = "Couldn't reach the store. Try again later.";
const PURCHASE_FAILURES = {
  unavailable: "That plan isn't available right now. Try again later.",
  error: "The purchase didn't go through. Try again.",
};

// The check whose answer is still wanted. A slow "no" must not undo a purchase.
const latestChecks = new WeakMap<ServiceContext, Promise<unknown>>();

const record = (context: ServiceContext, answer: Subscription | null) => {
  latestChecks.delete(context);
  return write(context, {
    schema: z.iso
      .datetime({offset: true, error: "The store's answer couldn't be read."})
      .optional(),
    input: answer?.expiresAt,
    isAllowedReadOnly: true,
    plan: () => planVerification(context, answer),
  });
};

/** For a call that the user is waiting on: silence counts as unreachable. */
const promptly = <Answer>(call: Promise<Answer>) =>
  new Promise<Answer>((resolve, reject) => {
    const giveUp = () => reject(new Refusal(UNREACHABLE));
    const timer = setTimeout(giveUp, PATIENCE_MS);
    call.then(resolve, giveUp).finally(() => clearTimeout(timer));
  });

/** Rejects if the store can't be reached, and the last verified status holds. */
export const verifySubscription = async (context: ServiceContext) => {
  const check = context.billing.currentEntitlement();
  latestChecks.set(context, check);
  const answer = await check;
  if (latestChecks.get(context) === check) {
    await record(context, answer);
  }
};

export const listPlans = (context: ServiceContext) =>
  promptly(context.billing.getProducts());

/** Resolves to false if the user cancels. They may take as long as they like. */
export const subscribe = async (context: ServiceContext, productId: string) => {
  const answer = await context.billing.purchase(productId).catch(error => {
    reportError('Buying a plan', error);
    throw new Refusal(UNREACHABLE);
  });
  if (!('failure' in answer)) {
    await record(context, answer);
    return true;
  }
  if (answer.failure === 'cancelled') {
    return false;
  }
  throw new Refusal(PURCHASE_FAILURES[answer.failure]);
};

/** Resolves to whether the store holds a subscription. */
export const restorePurchases = async (context: ServiceContext) => {
  const answer = await promptly(context.billing.restore());
  await record(context, answer);
  return !!answer;
};
