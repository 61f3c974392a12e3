import { createInstitution } from '../../support/institution';

let hired = 0;

export function employeeIn(departmentId, details = {}) {
  hired += 1;
  return {
    number: `E-${hired}`,
    fullName: `Employee ${hired}`,
    departmentId,
    jobTitle: 'Teacher',
    hireDate: '2020-09-01',
    monthlySalary: '3000',
    ...details,
  };
}

/** Science has a manager and a teacher; the Office has the HR officer and a clerk, and no manager. */
export async function staffedCollege(server, settings = {}) {
  const { admin, addMember } = await createInstitution(server, settings);
  const science = (await admin.post('/departments', { name: 'Science' })).id;
  const office = (await admin.post('/departments', { name: 'Office' })).id;
  const hire = (details = {}) => admin.post('/employees', employeeIn(science, details));

  async function addStaff(role, departmentId, name, monthlySalary = '3000') {
    const member = await addMember(role, { name, departmentId });
    const { memberId } = member;
    const { id } = await hire({ fullName: name, departmentId, monthlySalary, memberId });
    return { ...member, employeeId: id };
  }
  const [hr, manager, teacher, clerk] = await Promise.all([
    addStaff('hr', office, 'Helen', '7111.11'),
    addStaff('manager', science, 'Mei', '7222.22'),
    addStaff('employee', science, 'Elias', '7333.33'),
    addStaff('employee', office, 'Nora', '7444.44'),
  ]);
  return { admin, hr, manager, teacher, clerk, science, office, hire, addStaff, addMember };
}

export function refusal(status, code, field?) {
  return { status, body: { code, ...(field && { field }) } };
}

export async function noticesAbout(member, link) {
  const { items } = await member.get('/notifications?limit=200');
  return items.filter((notice) => notice.link === link).map(({ text }) => text);
}
