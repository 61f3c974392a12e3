create type kpi_period as enum ('monthly', 'quarterly');

create table kpis (
  org_id uuid not null references orgs,
  id uuid not null,
  name text not null,
  unit text not null,
  target numeric(15, 3) not null check (target > 0),
  period kpi_period not null,
  -- Where set, only this department is expected to be scored.
  department_id uuid,
  archived boolean not null default false,
  version integer not null default 1,
  search text not null generated always as (lower(name)) stored,
  primary key (org_id, id),
  foreign key (org_id, department_id) references departments
);
call isolate_by_org('kpis');

create table kpi_scores (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  kpi_id uuid not null,
  employee_id uuid not null,
  period_start date not null check (extract(day from period_start) = 1),
  value numeric(15, 3) not null check (value >= 0),
  -- The KPI's target when the score was first given.
  target numeric(15, 3) not null check (target > 0),
  scored_by uuid not null,
  scored_at timestamptz not null,
  self_scored boolean not null,
  primary key (org_id, id),
  unique (org_id, kpi_id, period_start, employee_id),
  foreign key (org_id, kpi_id) references kpis,
  foreign key (org_id, employee_id) references employees,
  foreign key (org_id, scored_by) references members
);
create index on kpi_scores (org_id, employee_id, period_start);
create index on kpi_scores (org_id, period_start, id);
call isolate_by_org('kpi_scores');
