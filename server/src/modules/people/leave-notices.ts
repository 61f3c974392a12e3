import type { MessageKey } from '@stewardry/contract';
import type { Leave } from '@stewardry/contract/people';
import { notify } from '#modules/notifications';
import type { OrgContext } from '#platform';
import type { Employment } from './employment';
import { leaveApprovers } from './leave-approvers';

/** Tells the employee and, given a text for them, the approvers. No notice holds the reason. */
export async function announceLeave(
  ctx: OrgContext,
  leave: Leave,
  { memberId }: Employment,
  texts: { employee: MessageKey; approvers?: MessageKey },
): Promise<void> {
  const { id, employeeName: name, fromDate, toDate, status } = leave;
  const params = { name, fromDate, toDate, by: ctx.user.name, status: `people.status.${status}` };
  const detail = fromDate === toDate ? 'people.oneDay' : 'people.dates';
  const tell = (memberIds: string[], text: MessageKey): Promise<void> =>
    notify(ctx, { memberIds, exceptCaller: true }, { text, detail, params, link: `/leave/${id}` });

  if (memberId) await tell([memberId], texts.employee);
  if (!texts.approvers) return;
  const approvers = await leaveApprovers(ctx, { ...leave, ownerMemberId: memberId });
  const others = approvers.map((approver) => approver.id).filter((other) => other !== memberId);
  await tell(others, texts.approvers);
}
