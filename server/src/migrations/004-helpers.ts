export const helpers = `
create table probes (
  id uuid primary key,
  incident_id uuid not null unique references incidents on delete cascade,
  cell jsonb not null,
  choose_at timestamptz
);
create index on probes (choose_at) where choose_at is not null;

create table probe_replies (
  probe_id uuid not null references probes on delete cascade,
  helper_id uuid not null references users on delete cascade,
  distance_m integer,
  area jsonb,
  area_distance_m integer,
  primary key (probe_id, helper_id)
);
create index on probe_replies (helper_id);

create table help_requests (
  id uuid primary key default gen_random_uuid(),
  incident_id uuid not null references incidents on delete cascade,
  helper_id uuid not null references users on delete cascade,
  status text not null default 'notified',
  asked_at timestamptz not null,
  area jsonb,
  distance_m integer,
  last_lat double precision,
  last_lng double precision,
  unique (incident_id, helper_id)
);
create index on help_requests (helper_id);
`;
