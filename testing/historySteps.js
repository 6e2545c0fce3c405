import { isOpen } from '@/lib/rules/charges';
import { addDays } from '@/lib/rules/days';
import { addOneOff, adjustCharge, moveCharges, saveNote } from '@/lib/services/adjusting';
import { reopen, skip, writeOff } from '@/lib/services/callingOff';
import { collect, collectFromClient } from '@/lib/services/collecting';
import { deleteRefund, payFromCredit, refundCredit } from '@/lib/services/credit';
import { bringBackPayment, deletePayment } from '@/lib/services/deletingPayments';
import {
  endEdit,
  moveLaterVisitsEdit,
  pauseEdit,
  priceRiseEdit,
  resumeEdit,
  withdrawEdit,
} from '@/lib/services/edits';
import { editPayment, recordPayment } from '@/lib/services/payments';
import { makeReceipt, shareReceipt } from '@/lib/services/receipts';

// What each step of a random history does.

const isLiveCharge = ({ status, kind }) =>
  status !== 'cancelled' && (kind === 'scheduled' || kind === 'oneOff');
const isCollected = ({ status }) => status === 'collected';
export const anyOf = (list, which) => list[which % list.length];
const rowsOf = (world, table) => world.connection.all(`SELECT * FROM ${table} ORDER BY rowid`);
const paidDay = (world, days) => addDays(world.today(), -Math.abs(days));
const entry = (world, { amount, days }) => ({ amount, day: paidDay(world, days), method: 'Cash', note: '' });
const voiding = { mayVoid: true };

/** Each is which charge it wants, and the service call that it makes on it. */
export const ACTIONS = {
  collect: [isOpen, (world, { id }) => collect(world.app, [id])],
  collectAll: [
    isOpen,
    (world, { clientId }, { days }) =>
      collectFromClient(world.app, clientId, 'owed', { day: paidDay(world, days) }),
  ],
  part: [
    isOpen,
    (world, { id, clientId, total }, step) =>
      recordPayment(world.app, clientId, {
        ...entry(world, step),
        amount: 1 + (step.amount % (total + 100)),
        chargeId: id,
      }),
  ],
  pay: [
    Boolean,
    (world, { clientId }, step) =>
      recordPayment(world.app, clientId, {
        ...entry(world, step),
        amount: step.amount * (1 + (step.which % 4)),
        asTip: step.days > 15,
      }),
  ],
  redate: [
    isCollected,
    (world, { paymentId }, { days }) =>
      editPayment(world.app, paymentId, { day: paidDay(world, days) }, voiding),
  ],
  reamount: [
    isCollected,
    (world, { paymentId }, { amount }) => editPayment(world.app, paymentId, { amount }, voiding),
  ],
  delete: [isCollected, (world, { paymentId }) => deletePayment(world.app, paymentId, voiding)],
  uncollect: [
    (charge) => isCollected(charge) && charge.scheduleId,
    (world, { id, splitFromId, paymentId }) =>
      deletePayment(world.app, paymentId, { ...voiding, chargeId: splitFromId ?? id }),
  ],
  bringBack: [
    Boolean,
    (world, _, { which }) =>
      bringBackPayment(world.app, anyOf(rowsOf(world, 'deleted_payments'), which)?.id ?? '', voiding),
  ],
  refund: [
    ({ kind }) => kind === 'credit',
    (world, { clientId, total }, step) =>
      refundCredit(world.app, clientId, { ...entry(world, step), amount: 1 + (step.amount % total) }),
  ],
  unrefund: [({ refundId }) => refundId, (world, { refundId }) => deleteRefund(world.app, refundId)],
  useCredit: [isOpen, (world, { id }) => payFromCredit(world.app, id)],
  skip: [isLiveCharge, (world, { id }) => skip(world.app, [id])],
  writeOff: [isOpen, (world, { id }) => writeOff(world.app, [id])],
  reopen: [({ status }) => status === 'cancelled', (world, { id }) => reopen(world.app, id)],
  note: [isLiveCharge, (world, { id }, { amount }) => saveNote(world.app, id, `Note ${amount}`)],
  receipt: [
    isCollected,
    async (world, { paymentId }, { days }) =>
      makeReceipt(world.app, { paymentId }).then((made) => days > 0 && shareReceipt(world.app, made)),
  ],
  adjust: [
    isLiveCharge,
    (world, { id, dueDate }, { amount }) => adjustCharge(world.app, id, { amount, dueDate }),
  ],
  move: [isOpen, (world, { id }, { days }) => moveCharges(world.app, [id], addDays(world.today(), days))],
  oneOff: [
    Boolean,
    (world, { clientId }, { amount, days }) =>
      addOneOff(world.app, clientId, { amount, day: addDays(world.today(), days), note: '' }),
  ],
};

/** Each gives an edit of one of the client's services. */
export const EDITS = {
  pause: (day, { id }, { days, which }) =>
    pauseEdit(
      { scheduleIds: [id] },
      { from: day(days), through: which % 4 ? day(days + (which % 50)) : null, ends: false },
    ),
  resume: (day, { id }, { days }) => resumeEdit(id, day(days)),
  end: (day, { id }, { days }) => endEdit({ scheduleIds: [id] }, day(2 * days)),
  rise: (day, { clientId }, { days }) =>
    priceRiseEdit({ clientIds: [clientId] }, { by: { percent: 5 }, step: 50 }, day(1 + Math.abs(days))),
  withdraw(_, schedule, { which }) {
    const list = which % 2 ? 'changes' : 'pauses';
    return withdrawEdit(schedule.id, list, schedule[list].at(-1)?.from ?? '');
  },
  lead: (day, _, { days }, charge) => moveLaterVisitsEdit(charge?.id ?? '', day(Math.abs(days))),
};
