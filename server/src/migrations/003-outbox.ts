export const outbox = `
create table notifications (
  id bigint generated always as identity primary key,
  owner_id uuid references users on delete cascade,
  recipient_id uuid references recipients on delete cascade,
  kind text not null,
  lane text not null,
  thread text,
  target text not null,
  body text not null,
  status text not null default 'queued',
  attempts integer not null default 0,
  failures integer not null default 0,
  leased boolean not null default false,
  dropped boolean not null default false,
  stopped boolean not null default false,
  created_at timestamptz not null,
  due_at timestamptz,
  paced_at timestamptz,
  tried_at timestamptz,
  erase_at timestamptz
);
create index on notifications (lane, due_at, id) where due_at is not null;
create index on notifications (thread, id) where due_at is not null;
create index on notifications (owner_id, target, id);
create index on notifications (recipient_id) where recipient_id is not null;
create index on notifications (target, tried_at) where lane <> 'push' and tried_at is not null;
create index on notifications (erase_at) where erase_at is not null;

create table push_inbox (
  phone_id uuid not null references phones on delete cascade,
  message_id bigint not null references notifications on delete cascade,
  message json not null,
  primary key (phone_id, message_id)
);
create index on push_inbox (message_id);

create table text_stops (
  phone text not null,
  owner_id uuid not null references users on delete cascade,
  subject text not null,
  primary key (phone, owner_id, subject)
);
create index on text_stops (owner_id);
`;
