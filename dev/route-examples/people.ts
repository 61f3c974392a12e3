import { plusDays } from '@stewardry/contract';
import { addAndRead, addReadAndEdit, onNew, type Example, type Examples } from './example';
import { NEW, newId, type Scene } from './records';

async function pendingLeave(scene: Scene): Promise<Example> {
  return { id: await newId(scene, 'leave', { employeeId: await newId(scene, 'employees') }) };
}

async function leaveDecision(scene: Scene): Promise<Example> {
  return { ...(await pendingLeave(scene)), body: { note: 'Noted' } };
}

export const PEOPLE_EXAMPLES: Examples = {
  ...addReadAndEdit('employees'),
  'POST /leave': async (scene) => ({
    body: { ...NEW.leave(scene), employeeId: await newId(scene, 'employees') },
  }),
  'GET /leave/:id': pendingLeave,
  'POST /leave/:id/approve': leaveDecision,
  'POST /leave/:id/reject': leaveDecision,
  'POST /leave/:id/cancel': leaveDecision,
  'POST /leave/:id/correct': async (scene) => {
    const { id } = await pendingLeave(scene);
    await scene.api.post(`/leave/${id}/approve`);
    return {
      id,
      body: { fromDate: scene.today, toDate: plusDays(scene.today, 1), reason: 'A day more' },
    };
  },
  ...addAndRead('attendance'),
  'POST /attendance/mark-rest': ({ today, departmentId }) => ({
    body: { date: today, departmentId },
  }),
  ...addReadAndEdit('kpis'),
  ...addAndRead('scores'),
  'POST /kpis/:id/team': ({ kpiId, today, employeeId }) => ({
    id: kpiId,
    body: { periodStart: today, scores: [{ employeeId, value: 15 }] },
  }),
  ...addReadAndEdit('tickets'),
  'POST /tickets/:id/status': onNew('tickets', { status: 'in_progress', note: 'On it' }),
};
