version: "2"
sql:
  - engine: postgresql
    schema: ../../migrations
    queries: queries.sql
    gen:
      go:
        package: orderdb
        out: orderdb
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        initialisms: [id, url, vnd]
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: github.com/google/uuid.NullUUID }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int8, go_type: int }
          - { db_type: date, go_type: time.Time }
          - { column: '*.status', go_type: guixa/server/internal/api.OrderStatus }
          - { column: '*.mode', go_type: guixa/server/internal/api.Mode }
          - { column: '*.sender', go_type: guixa/server/internal/api.Address }
          - { column: '*.receiver', go_type: guixa/server/internal/api.Address }
          - { column: '*.dimensions_cm', go_type: { import: guixa/server/internal/api, type: Dimensions, pointer: true } }
          - { column: '*.declaration', go_type: { import: guixa/server/internal/api, type: Declaration, pointer: true } }
          - { column: '*.flagged_items', go_type: { import: guixa/server/internal/customs, type: Finding, slice: true } }
          - { column: '*.events', go_type: { import: guixa/server/internal/api, type: StatusEvent, slice: true } }
        rename:
          orders_with_event: Order
          ids: IDs
          order: StoredOrder
