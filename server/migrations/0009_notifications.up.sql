-- A row is both an inbox entry and, while is_push_pending, an outbox entry.
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    order_id uuid REFERENCES orders ON DELETE CASCADE,
    for_staff boolean NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    is_push_pending boolean NOT NULL DEFAULT false,
    -- Until this time, one worker has the sole right to send the push.
    push_lease_expires_at timestamptz NOT NULL DEFAULT 'epoch'
);

CREATE INDEX notifications_inbox ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_order ON notifications (order_id);
CREATE INDEX notifications_outbox ON notifications (created_at) WHERE is_push_pending;
