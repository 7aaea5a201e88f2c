export const incidents = `
create table incidents (
  id uuid primary key,
  seq bigint generated always as identity,
  owner_id uuid not null references users on delete cascade,
  button_id text references buttons on delete set null,
  source text not null,
  who text not null,
  about_owner boolean not null,
  ask_helpers boolean not null,
  state text not null default 'pending',
  started_at timestamptz not null,
  activates_at timestamptz not null,
  activated_at timestamptz,
  closed_at timestamptz,
  pin_at timestamptz,
  forced boolean not null default false,
  hidden_at timestamptz,
  shown_as text,
  cover_for_id uuid references incidents on delete cascade,
  opened_by uuid references users on delete set null,
  paced boolean not null default false,
  last_signal_at timestamptz not null,
  floor_hint text,
  floor_hint_at timestamptz,
  anchor jsonb,
  fanned_out_at timestamptz,
  repeat_at timestamptz,
  remind_at timestamptz,
  review_at timestamptz,
  expires_at timestamptz,
  due_at timestamptz generated always as (
    case state
      when 'pending' then activates_at
      when 'active' then least(repeat_at, remind_at, review_at, expires_at)
    end
  ) stored,
  scrub_at timestamptz,
  erase_trail_at timestamptz
) with (fillfactor = 85);
create index on incidents (owner_id, seq);
create index on incidents (owner_id) where closed_at is null;
create index on incidents (owner_id, pin_at) where pin_at is not null;
create index on incidents (button_id) where button_id is not null;
create index on incidents (cover_for_id) where cover_for_id is not null;
create index on incidents (opened_by, owner_id) where opened_by is not null;
create index on incidents (due_at) where due_at is not null;
create index on incidents (scrub_at) where scrub_at is not null;
create index on incidents (erase_trail_at) where erase_trail_at is not null;

create table presses (
  owner_id uuid not null references users on delete cascade,
  key text not null,
  first_heard_at timestamptz not null,
  incident_id uuid references incidents on delete cascade,
  forget_from timestamptz generated always as (
    case when incident_id is null then first_heard_at end
  ) stored,
  primary key (owner_id, key, first_heard_at)
);
create index on presses (incident_id, first_heard_at) where incident_id is not null;
create index on presses (forget_from) where forget_from is not null;

create table fixes (
  incident_id uuid not null references incidents on delete cascade,
  id uuid not null,
  seq bigint generated always as identity,
  relay_user_id uuid references users on delete set null,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision,
  floor_hint text,
  wifi_hints text[] not null,
  rssi integer,
  received_at timestamptz not null,
  primary key (incident_id, id)
);
create index on fixes (incident_id, received_at, seq);
create index on fixes (relay_user_id) where relay_user_id is not null;

create table recipients (
  id uuid primary key,
  incident_id uuid not null references incidents on delete cascade,
  role text not null,
  name text not null,
  phone text not null,
  token text unique,
  on_owners_phone boolean not null,
  answered_at timestamptz,
  unique (incident_id, phone)
);
`;
