-- Up Migration
CREATE TABLE analytics_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  install_id uuid NOT NULL,
  lat numeric(3, 1),
  lng numeric(4, 1),
  received_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX analytics_events_by_time ON analytics_events (received_at);

-- Down Migration
DROP TABLE analytics_events;
