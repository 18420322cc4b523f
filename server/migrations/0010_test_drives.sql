CREATE TABLE stores (
    id uuid PRIMARY KEY,
    version integer NOT NULL DEFAULT 1,
    details jsonb NOT NULL
);

-- Mirrors details.modelIds, so that a model cannot be deleted while a store offers it.
CREATE TABLE store_models (
    store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    model_id uuid NOT NULL CONSTRAINT store_models_model_fkey REFERENCES models,
    PRIMARY KEY (store_id, model_id)
);
CREATE INDEX ON store_models (model_id);

-- A removed slot is retained for its cancelled bookings.
CREATE TABLE test_drive_slots (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    model_id uuid NOT NULL REFERENCES models,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    drive_date date NOT NULL GENERATED ALWAYS AS ((starts_at AT TIME ZONE 'Asia/Tokyo')::date) STORED,
    capacity integer NOT NULL,
    booked_count integer NOT NULL DEFAULT 0 CHECK (booked_count BETWEEN 0 AND capacity),
    is_removed boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX ON test_drive_slots (store_id, starts_at, model_id) WHERE NOT is_removed;
CREATE INDEX ON test_drive_slots (store_id, drive_date);
CREATE INDEX ON test_drive_slots (model_id);

CREATE TYPE booking_status AS ENUM ('booked', 'cancelled', 'attended');

CREATE TABLE test_drive_bookings (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    slot_id uuid NOT NULL CONSTRAINT test_drive_bookings_slot_fkey REFERENCES test_drive_slots,
    drive_date date NOT NULL,
    status booking_status NOT NULL DEFAULT 'booked',
    is_cancelled_by_store boolean NOT NULL DEFAULT false,
    is_reminder_pending boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX test_drive_bookings_one_per_day ON test_drive_bookings (user_id, drive_date) WHERE status <> 'cancelled';
CREATE INDEX ON test_drive_bookings (user_id);
CREATE INDEX ON test_drive_bookings (slot_id);
CREATE INDEX ON test_drive_bookings (drive_date);

CREATE VIEW booking_details AS
SELECT booking.id, user_id, slot_id, booking.drive_date, status, starts_at,
    jsonb_build_object(
        'id', booking.id, 'status', status, 'isCancelledByStore', is_cancelled_by_store,
        'slotId', slot_id, 'startsAt', starts_at, 'endsAt', ends_at,
        'storeId', store_id, 'storeName', stores.details -> 'name', 'storeAddress', stores.details -> 'address',
        'modelId', model_id, 'modelName', models.details -> 'name', 'modelImageKey', models.details -> 'heroImageKey'
    ) AS booking,
    ends_at
FROM test_drive_bookings booking
JOIN test_drive_slots slot ON slot.id = slot_id
JOIN stores ON stores.id = store_id
JOIN models ON models.id = model_id;
