export const calls = `
	create table calls (
		id uuid primary key,
		conversation_id uuid not null references conversations on delete cascade,
		kind text not null check (kind in ('voice', 'video')),
		channel_name text generated always as ('call:' || id::text) stored,
		started_by uuid not null,
		state text not null check (state in ('ringing', 'active', 'ended', 'missed', 'declined')),
		started_at timestamptz not null,
		ended_at timestamptz,
		stamp bigint not null,
		last_seat integer not null
	);
	create index on calls (conversation_id);
	create unique index on calls (conversation_id) where ended_at is null;
	create index on calls (ended_at) where ended_at is not null;

	-- Kept only while the call is under way.
	create table call_parties (
		call_id uuid references calls on delete cascade,
		user_id uuid references users on delete cascade,
		status text not null check (status in ('ringing', 'shielded', 'joined', 'out')),
		due_at timestamptz,
		seat integer,
		has_camera boolean not null,
		talking_since timestamptz,
		duration_ms bigint not null,
		outcome text,
		primary key (call_id, user_id)
	);
	create index on call_parties (user_id);
	create index on call_parties (due_at) where due_at is not null;
`;
