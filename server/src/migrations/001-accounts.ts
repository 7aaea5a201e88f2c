export const accounts = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  phone text unique,
  display_name text not null default '',
  region_code text,
  time_zone text not null default 'UTC',
  helper_opt_in boolean not null default false,
  pin_salt text not null,
  pin_hash text,
  duress_pin_hash text,
  pin_misses integer not null default 0,
  pin_locked_until timestamptz,
  reset_pin_hash text,
  pin_reset_at timestamptz,
  places_phone_id uuid,
  revision bigint not null default 0,
  created_at timestamptz not null
) with (fillfactor = 85);
create index on users (pin_reset_at) where pin_reset_at is not null;

create table phones (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash text not null unique,
  device_id text,
  name text not null,
  signed_in_at timestamptz not null,
  last_used_at timestamptz not null,
  unique (user_id, device_id)
);
create index on phones (last_used_at);

create table sign_in_codes (
  link_hash text primary key,
  address text not null,
  code_hash text not null,
  guesses integer not null default 0,
  expires_at timestamptz not null
);
create index on sign_in_codes (address);
create index on sign_in_codes (expires_at);

create table allowances (
  key text primary key,
  spent integer not null,
  resets_at timestamptz not null
);
create index on allowances (resets_at);

create table buttons (
  id text primary key,
  owner_id uuid not null references users on delete cascade,
  name text not null,
  assignee_label text not null,
  carried_by_owner boolean not null,
  ask_helpers boolean not null,
  activation_count integer not null default 0,
  battery_pct integer,
  last_heard_at timestamptz,
  last_test_at timestamptz,
  registered_at timestamptz not null
) with (fillfactor = 85);
create index on buttons (owner_id);

create table contacts (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  name text not null,
  phone text not null,
  is_own_number boolean not null default false,
  position integer not null,
  unique (owner_id, phone)
);

create table app_links (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  phone text not null,
  user_id uuid references users on delete cascade,
  code_hash text unique,
  code_expires_at timestamptz,
  unique (owner_id, phone)
);
create index on app_links (user_id);
create index on app_links (code_expires_at) where code_expires_at is not null;

create table police_numbers (
  region_code text primary key,
  sms_number text not null,
  source text not null
);
`;
