export const places = `
create table places (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  owner_id uuid not null references users on delete cascade,
  name text not null,
  floor_label text,
  match jsonb not null,
  notify_arrive boolean not null,
  notify_leave boolean not null,
  inside_state text not null default 'unknown',
  last_change_at timestamptz not null,
  is_news boolean not null default false,
  told_state text not null default 'unknown',
  told_at timestamptz,
  notify_at timestamptz,
  recent_event_ids uuid[] not null default '{}'
);
create index on places (owner_id);
create index on places (notify_at) where notify_at is not null;

create table watchers (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  name text not null,
  phone text not null,
  position integer not null,
  unique (place_id, phone)
);

create table place_shares (
  code_hash text primary key,
  place_id uuid not null references places on delete cascade,
  match jsonb not null,
  expires_at timestamptz not null
);
create index on place_shares (place_id);
create index on place_shares (expires_at);
`;
